import './src/polyfills';

import { registerRootComponent } from 'expo';

import { createAdapters } from './src/adapters';
import { App } from './src/app-root';
import { createRuntime } from './src/runtime';

// Created at module scope because background tasks run without mounting a component.
const runtime = createRuntime(createAdapters());

registerRootComponent(() => <App runtime={runtime} />);
