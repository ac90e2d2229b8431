import '~/polyfills';

import { registerRootComponent } from 'expo';

import { createAdapters } from '~/adapters';
import { App } from '~/app-root';
import { createRuntime } from '~/runtime';

import { TestLogins } from './src/test-logins';

const runtime = createRuntime({ ...createAdapters(), ExtraSignInOptions: TestLogins });

registerRootComponent(() => <App runtime={runtime} />);
