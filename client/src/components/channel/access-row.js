import { useTranslation } from 'react-i18next';

import { MemberRow } from '~/components/admin/member-row';
import { SwitchTrack } from '~/components/switch-track';
import { Text } from '~/components/text';
import { useAccessSwitch } from '~/hooks/use-access-switch';

/** A member with the switch for their access to the private `channel`. */
export function AccessRow({ channel, member }) {
  const { t } = useTranslation();
  const { isPermanent, isDisabled, hasAccess, setHasAccess } = useAccessSwitch(channel, member);

  if (isPermanent) {
    const label = (
      <Text variant="caption" tone="muted">
        {t('channels.access.always')}
      </Text>
    );
    return <MemberRow member={member} trailing={label} />;
  }
  return (
    <MemberRow
      member={member}
      role="switch"
      aria-checked={hasAccess}
      accessibilityLabel={member.displayName}
      disabled={isDisabled}
      trailing={<SwitchTrack value={hasAccess} />}
      onPress={() => setHasAccess(!hasAccess)}
    />
  );
}
