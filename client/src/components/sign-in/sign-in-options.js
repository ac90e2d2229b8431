import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerUrl, useSignInProviders } from '~/api/auth';
import { Banner } from '~/components/banner';
import { SkeletonRows } from '~/components/skeleton-rows';
import { Text } from '~/components/text';

import { EmailForm } from './email-form';
import { ProviderButton } from './provider-button';

/** The ways to sign in that the server has configured. */
export function SignInOptions({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const { data: providers, isError, isPaused, refetch } = useSignInProviders();
  const serverUrl = useServerUrl();

  if (serverUrl === null) return <Banner icon="server" tone="accent" message={t('signIn.server.required')} />;
  if (!providers && isPaused) return <Banner icon="wifi-off" message={t('errors.network_error')} />;
  if (!providers && isError) {
    return (
      <Banner message={t('signIn.unreachable')} actionLabel={t('ui.retry')} onAction={() => refetch()} />
    );
  }
  if (!providers) return <SkeletonRows count={2} />;
  if (providers.length === 0) return <Banner message={t('signIn.noProviders')} />;

  const oidcProviders = providers.filter(({ kind }) => kind === 'oidc');
  const hasEmailProvider = providers.some(({ kind }) => kind === 'email');
  return (
    <View className="gap-2">
      {oidcProviders.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} />
      ))}
      {hasEmailProvider && oidcProviders.length > 0 ? (
        <View className="flex-row items-center gap-3 pt-1">
          <View className="flex-1 border-t border-line" />
          <Text variant="caption" tone="muted">
            {t('signIn.or')}
          </Text>
          <View className="flex-1 border-t border-line" />
        </View>
      ) : null}
      {hasEmailProvider ? <EmailForm initialEmail={initialEmail} onCodeSent={onCodeSent} /> : null}
    </View>
  );
}
