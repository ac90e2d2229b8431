import '~/polyfills';

import { registerRootComponent } from 'expo';

import { createAdapters } from '~/adapters';
import { App } from '~/app-root';
import { createRuntime } from '~/runtime';

import { TestLogins } from './src/test-logins';
import { createGridMap } from './src/grid-map';

const adapters = createAdapters();
const map = adapters.map.isConfigured ? adapters.map : createGridMap();
const serverPolicy = {
  defaultUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
  isCleartextAllowed: true,
};
const runtime = createRuntime({ ...adapters, map, serverPolicy, ExtraSignInOptions: TestLogins });

registerRootComponent(() => <App runtime={runtime} />);
