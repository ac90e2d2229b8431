import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, FLUSH, persistReducer, persistStore } from 'redux-persist';

import { broadcastsSlice } from './broadcasts-slice';
import { settingsSlice } from './settings-slice';
import { sosQueueSlice } from './sos-queue-slice';
import { toastsSlice } from './toasts-slice';

/** Creates the store. `rehydrated` resolves once the persisted slices have been read from `storage`. */
export function createStore(storage) {
  // `timeout: 0` waits for slow storage; the default gives up after 5 s and overwrites it with defaults.
  const persistSlice = (slice, version) =>
    persistReducer({ key: slice.name, version, storage, timeout: 0 }, slice.reducer);

  const store = configureStore({
    reducer: {
      broadcasts: persistSlice(broadcastsSlice, 1),
      settings: persistSlice(settingsSlice, 1),
      sosQueue: persistSlice(sosQueueSlice, 1),
      toasts: toastsSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [PERSIST, FLUSH] } }),
  });

  let persistor;
  const rehydrated = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydrated };
}
