import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner } from '~/components/banner';
import { useRuntime } from '~/contexts/runtime-context';
import { useIsWide } from '~/hooks/use-is-wide';

/** Says that an invite is waiting. An invite link opens the browser, so a phone is also offered the app. */
export function InviteBanner({ code }) {
  const { t } = useTranslation();
  const { deepLinks } = useRuntime().adapters;
  const isWide = useIsWide();
  const openApp = () => Linking.openURL(deepLinks.getUrl(`invite/${encodeURIComponent(code)}`));
  return (
    <Banner
      tone="accent"
      icon="mail"
      message={t('signIn.invited')}
      actionLabel={t('signIn.openApp')}
      onAction={Platform.OS === 'web' && !isWide ? openApp : undefined}
    />
  );
}
