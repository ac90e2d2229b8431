import '~/polyfills';

import { registerRootComponent } from 'expo';

import { createAdapters } from '~/adapters';
import { App } from '~/app-root';
import { createRuntime } from '~/runtime';

const runtime = createRuntime({ ...createAdapters() });

registerRootComponent(() => <App runtime={runtime} />);
