import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMe } from '~/api/me';
import { Avatar } from '~/components/avatar';
import { Icon } from '~/components/icon';
import { ListRow } from '~/components/list-row';
import { joinDetails } from '~/utils/join-details';

/** The user's name and photo, which open the profile form. */
export function ProfileRow() {
  const { t } = useTranslation();
  const { data: me } = useMe();
  if (!me) return null;

  return (
    <ListRow
      leading={<Avatar userId={me.id} name={me.displayName} photoUrl={me.photoUrl} size={56} />}
      title={me.displayName}
      subtitle={joinDetails(me.callsign, me.email)}
      trailing={<Icon name="chevron-right" size={18} tone="muted" />}
      accessibilityLabel={t('settings.editProfile', { name: me.displayName })}
      onPress={() => router.navigate('/profile')}
    />
  );
}
