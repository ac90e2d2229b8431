import { createApi } from '~/api/client';
import { createQueryCache } from '~/api/query-cache';
import { pruneSelection } from '~/api/prune-selection';
import { startDevice } from '~/device';
import { startDirectTalk } from '~/direct/direct-talk';
import { startDispatch } from '~/dispatch';
import { createI18n } from '~/lang/i18n';
import { followLanguageSetting } from '~/lang/language-setting';
import { startLocationSharing } from '~/location/location-sharing';
import { createNavigation } from '~/navigation/navigation';
import { startNotificationRouting } from '~/navigation/notification-routing';
import { startRadio } from '~/realtime/start-radio';
import { sessionEnded } from '~/redux/actions';
import { createStore } from '~/redux/store';
import { startLanguageSync } from '~/session/language-sync';
import { startSessionRenewal } from '~/session/renewal';
import { startRevocationQueue } from '~/session/revocation-queue';
import { createSession } from '~/session/session';
import { startSos } from '~/sos';
import { selectServerUrl } from '~/utils/server-url';

/** Builds and starts everything that works without a mounted screen. */
export function createRuntime(adapters) {
  const { store, persistor, rehydrated } = createStore(adapters.storage);
  const { queryClient, restoreCache, clearCache } = createQueryCache(adapters);
  const i18n = createI18n();
  const getServerUrl = () => selectServerUrl(store.getState().settings.serverUrl, adapters.serverPolicy);

  const api = createApi({
    http: adapters.http,
    getServerUrl,
    getToken: () => session.getToken(),
    onUnauthorized: () => session.expire(),
  });
  const session = createSession({
    api,
    tokenStorage: adapters.tokenStorage,
    getServerUrl,
    queueRevocation: startRevocationQueue({ api, adapters }),
    clearUserData: () => {
      store.dispatch(sessionEnded());
      return Promise.allSettled([clearCache(), adapters.sharing.deleteSavedFiles()]);
    },
  });
  const languageApplied = rehydrated.then(() => followLanguageSetting({ adapters, i18n, store }));
  const ready = Promise.all([languageApplied, restoreCache()]).then(session.restore);

  const runtime = { adapters, store, persistor, queryClient, api, session, i18n, getServerUrl, ready };
  startSessionRenewal(runtime);
  pruneSelection(runtime);
  runtime.radio = startRadio(runtime);
  startLanguageSync(runtime);
  runtime.device = startDevice(runtime);
  runtime.locationSharing = startLocationSharing(runtime);
  runtime.navigation = createNavigation(runtime);
  runtime.directTalk = startDirectTalk(runtime);
  runtime.sos = startSos(runtime);
  startDispatch(runtime);
  startNotificationRouting(runtime);
  return runtime;
}
