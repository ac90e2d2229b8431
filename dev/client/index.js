import '~/polyfills';

import { registerRootComponent } from 'expo';

import { createAdapters } from '~/adapters';
import { App } from '~/app-root';
import { createRuntime } from '~/runtime';

import { TestLogins } from './src/test-logins';
import { createGridMap } from './src/grid-map';

const adapters = createAdapters();
const map = adapters.map.isConfigured ? adapters.map : createGridMap();
const runtime = createRuntime({ ...adapters, map, ExtraSignInOptions: TestLogins });

registerRootComponent(() => <App runtime={runtime} />);
