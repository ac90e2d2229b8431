import path from 'node:path';

import { act, renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { RuntimeProvider } from '~/contexts/runtime-context';

import { createTestRuntime } from './create-test-runtime';

const ROUTES_DIRECTORY = path.join(__dirname, '../../app');

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

/** Renders the real routes at `url`, and calls `onCommit` on each commit. The other options are those of `createTestRuntime`. */
export async function renderApp({ url = '/', onCommit = () => {}, ...options } = {}) {
  jest.useFakeTimers();
  const context = await createTestRuntime(options);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <RuntimeProvider runtime={context.runtime}>{children}</RuntimeProvider>
      </Profiler>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return context;
}
