import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useStartProviderSignIn } from '~/api/auth';
import { Button } from '~/components/button';
import { useErrorToast } from '~/hooks/use-error-toast';

import { ProviderLogo } from './provider-logo';

/** Starts the sign-in with one OpenID Connect `provider`. */
export function ProviderButton({ provider }) {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const startSignIn = useStartProviderSignIn();

  function openCallback(params) {
    if (params) router.navigate({ pathname: '/sign-in-callback', params });
  }

  return (
    <Button
      variant="secondary"
      leading={<ProviderLogo providerId={provider.id} />}
      label={t('signIn.continueWith', { provider: provider.displayName })}
      isLoading={startSignIn.isPending}
      onPress={() => startSignIn.mutate(provider.id, { onSuccess: openCallback, onError: showErrorToast })}
    />
  );
}
