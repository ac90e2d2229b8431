import '../global.css';

import { ExpoRoot } from 'expo-router';

import { RuntimeProvider } from '~/contexts/runtime-context';

const routes = require.context('../app', true, /\.js$/);

/** The root component. An entry point passes the result of `createRuntime`. */
export function App({ runtime }) {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
