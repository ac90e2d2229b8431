import { CancelledError } from '@tanstack/react-query';

import { getMeQuery } from '~/api/me';
import { createSerialQueue } from '~/utils/serial-queue';

/**
 * Tells the server the app's language, for mail and push. It saves once for each session and language,
 * so two devices in different languages do not keep overwriting each other.
 */
export function startLanguageSync({ api, i18n, queryClient, radio, session }) {
  const enqueueTask = createSerialQueue();
  const meQuery = getMeQuery(api);
  let saved = null;

  async function saveLanguage() {
    const sessionSnapshot = session.getSnapshot();
    const { language } = i18n;
    const isSameSession = saved?.sessionSnapshot === sessionSnapshot;
    if (sessionSnapshot.status !== 'signedIn' || (isSameSession && saved.language === language)) return;
    const user = await queryClient.ensureQueryData(meQuery);
    if (session.getSnapshot() !== sessionSnapshot) return;
    if (isSameSession || user.language !== language) {
      await api.put('/me/language', { language });
      queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
    }
    saved = { sessionSnapshot, language };
  }

  function scheduleSave() {
    enqueueTask(saveLanguage).catch((error) => {
      // Signing out cancels the query. After any other failure, the next connection tries again.
      if (!(error instanceof CancelledError)) console.warn('Saving the language failed:', error);
    });
  }

  session.subscribe(scheduleSave);
  i18n.on('languageChanged', scheduleSave);
  radio.onEvent('connected', scheduleSave);
}
