import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

const RuntimeContext = createContext(null);

/** Exposes `runtime`, and its store, query client and translations, to the components below. */
export function RuntimeProvider({ runtime, children }) {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>{children}</I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

/** @returns {ReturnType<typeof import('~/runtime').createRuntime>} */
export function useRuntime() {
  return useContext(RuntimeContext);
}
