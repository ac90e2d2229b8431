import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProviderCallback } from '~/api/auth';
import { getErrorMessage } from '~/api/error-message';
import { EmptyState } from '~/components/empty-state';
import { Screen } from '~/components/screen';

/** Where a provider's sign-in returns, with either a one-time `code` or an `error`. */
export default function SignInCallbackScreen() {
  const { t } = useTranslation();
  const { code, error: errorCode } = useLocalSearchParams();
  const callbackQuery = useProviderCallback(code);
  const error = code ? callbackQuery.error : { code: errorCode ?? 'sign_in_failed' };

  return (
    <Screen>
      {error ? (
        <EmptyState
          icon="alert-circle"
          title={t('signIn.callback.failed')}
          hint={getErrorMessage(error, t)}
          actionLabel={t('signIn.callback.back')}
          onAction={() => router.dismissTo('/sign-in')}
        />
      ) : (
        <EmptyState icon="log-in" title={t('signIn.callback.pending')} />
      )}
    </Screen>
  );
}
