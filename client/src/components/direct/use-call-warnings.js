import { useTranslation } from 'react-i18next';

import { useOrganisations } from '~/api/organisations';
import { useDirectTalk } from '~/hooks/use-direct-talk';
import { useOnlineUserIds } from '~/hooks/use-online-user-ids';
import { useSettings } from '~/hooks/use-settings';

/** Returns what else accepting `call` changes, or why an outgoing one may go unheard. */
export function useCallWarnings(call) {
  const { t } = useTranslation();
  const { selectedOrgId, onDuty, sharingOn } = useSettings();
  const { active } = useDirectTalk();
  const onlineUserIds = useOnlineUserIds();
  const isPeerOffline = call.orgId === selectedOrgId && onlineUserIds?.has(call.peerId) === false;
  const organisation = useOrganisations().data?.find(({ id }) => id === call.orgId)?.name;

  if (!call.isIncoming) return isPeerOffline ? [t('direct.warning.offline')] : [];
  const switchWarning = sharingOn
    ? t('direct.warning.organisationSharing', { organisation })
    : t('direct.warning.organisation', { organisation });
  return [
    active && t('direct.warning.endsTalk'),
    organisation && call.orgId !== selectedOrgId && switchWarning,
    !onDuty && t('direct.warning.offDuty'),
  ].filter(Boolean);
}
