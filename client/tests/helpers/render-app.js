import path from 'node:path';

import { act, renderRouter } from 'expo-router/testing-library';

import { RuntimeProvider } from '~/contexts/runtime-context';

import { createTestRuntime } from './create-test-runtime';

const ROUTES_DIRECTORY = path.join(__dirname, '../../app');

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

/** Renders the real routes at `url`. The other options are those of `createTestRuntime`. */
export async function renderApp({ url = '/', ...options } = {}) {
  jest.useFakeTimers();
  const context = await createTestRuntime(options);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeProvider runtime={context.runtime}>{children}</RuntimeProvider>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return context;
}
