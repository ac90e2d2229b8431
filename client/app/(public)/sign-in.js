import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/button';
import { Logo } from '~/components/logo';
import { Screen } from '~/components/screen';
import { CodeStep } from '~/components/sign-in/code-step';
import { FeatureCards } from '~/components/sign-in/feature-cards';
import { InviteBanner } from '~/components/sign-in/invite-banner';
import { ServerDialog } from '~/components/sign-in/server-dialog';
import { SignInOptions } from '~/components/sign-in/sign-in-options';
import { Text } from '~/components/text';
import { useRuntime } from '~/contexts/runtime-context';
import { useSettings } from '~/hooks/use-settings';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { ExtraSignInOptions } = useRuntime().adapters;
  const { pendingInviteCode } = useSettings();
  const [{ email, isCodeSent }, setEmailStep] = useState({ email: '', isCodeSent: false });
  const [isServerDialogOpen, setIsServerDialogOpen] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setEmailStep({ email, isCodeSent: false })} />;

  return (
    <Screen>
      <View className="w-full max-w-[440px] grow justify-center gap-4 self-center pt-4">
        <View className="items-center gap-1.5 pb-1">
          <Logo size={72} />
          <Text variant="display" role="heading" aria-level={1} className="pt-2 text-center">
            {t('signIn.productName')}
          </Text>
          <Text tone="muted" className="text-center">
            {t('signIn.tagline')}
          </Text>
        </View>
        <FeatureCards />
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
      {isServerDialogOpen ? <ServerDialog onClose={() => setIsServerDialogOpen(false)} /> : null}
    </Screen>
  );
}
