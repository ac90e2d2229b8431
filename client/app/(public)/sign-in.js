import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/button';
import { Screen } from '~/components/screen';
import { CodeStep } from '~/components/sign-in/code-step';
import { InviteBanner } from '~/components/sign-in/invite-banner';
import { ProductIntro } from '~/components/sign-in/product-intro';
import { ServerDialog } from '~/components/sign-in/server-dialog';
import { SignInOptions } from '~/components/sign-in/sign-in-options';
import { UnsentAlertNotice } from '~/components/sos/unsent-alert-notice';
import { useRuntime } from '~/contexts/runtime-context';
import { useIsWide } from '~/hooks/use-is-wide';
import { useSettings } from '~/hooks/use-settings';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { ExtraSignInOptions } = useRuntime().adapters;
  const { pendingInviteCode } = useSettings();
  const [{ email, isCodeSent }, setEmailStep] = useState({ email: '', isCodeSent: false });
  const [isServerDialogOpen, setIsServerDialogOpen] = useState(false);
  const isWide = useIsWide();
  const columnClass = isWide ? 'flex-1' : '';

  if (isCodeSent) return <CodeStep email={email} onBack={() => setEmailStep({ email, isCodeSent: false })} />;

  return (
    <Screen width="full">
      <UnsentAlertNotice />
      <View
        className={`w-full grow justify-center self-center pt-2 ${isWide ? 'max-w-[920px] flex-row items-center gap-16 px-6' : 'max-w-[440px] gap-4'}`}
      >
        <View className={columnClass}>
          <ProductIntro />
        </View>
        <View className={`gap-4 ${columnClass}`}>
          {pendingInviteCode ? <InviteBanner code={pendingInviteCode} /> : null}
          <SignInOptions
            initialEmail={email}
            onCodeSent={(address) => setEmailStep({ email: address, isCodeSent: true })}
          />
          {ExtraSignInOptions ? <ExtraSignInOptions /> : null}
          <View className="flex-row flex-wrap justify-center">
            <Button
              variant="ghost"
              size="compact"
              label={t('privacy.title')}
              onPress={() => router.push('/privacy')}
            />
            <Button
              variant="ghost"
              size="compact"
              label={t('signIn.server.open')}
              onPress={() => setIsServerDialogOpen(true)}
            />
          </View>
        </View>
      </View>
      {isServerDialogOpen ? <ServerDialog onClose={() => setIsServerDialogOpen(false)} /> : null}
    </Screen>
  );
}
