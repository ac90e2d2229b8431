import { useTranslation } from 'react-i18next';

import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { AccountSection } from '~/components/settings/account-section';
import { DisplaySection } from '~/components/settings/display-section';
import { LocationSection } from '~/components/settings/location-section';
import { ProfileRow } from '~/components/settings/profile-row';
import { SoundSection } from '~/components/settings/sound-section';
import { TalkingSection } from '~/components/settings/talking-section';

export default function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<Header size="large" title={t('navigation.settings')} />}>
      <ProfileRow />
      <TalkingSection />
      <SoundSection />
      <LocationSection />
      <DisplaySection />
      <AccountSection />
    </Screen>
  );
}
