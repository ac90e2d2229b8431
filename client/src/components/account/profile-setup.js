import { useTranslation } from 'react-i18next';

import { Button } from '~/components/button';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { useRuntime } from '~/contexts/runtime-context';

import { PhotoEditor } from './photo-editor';
import { ProfileForm } from './profile-form';

/** The first screen of a new account. */
export function ProfileSetup({ user }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <Screen
      header={<Header size="large" title={t('account.setup.title')} subtitle={t('account.setup.subtitle')} />}
    >
      <PhotoEditor user={user} />
      <ProfileForm user={user} submitLabel={t('account.setup.submit')} />
      <Button variant="ghost" label={t('account.signOut')} onPress={session.signOut} />
    </Screen>
  );
}
