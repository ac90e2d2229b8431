import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/error-message';
import { useOrganisation } from '~/api/organisations';
import { useAcknowledgeAlert, useResolveAlert } from '~/api/sos-alerts';
import { useRuntime } from '~/contexts/runtime-context';
import { useSession } from '~/hooks/use-session';
import { useSettings } from '~/hooks/use-settings';
import { useStartDirectTalk } from '~/hooks/use-start-direct-talk';
import { isPremium, isSupervisor } from '~/utils/permissions';

/** Returns the `Button` props of each action on `alert`, or null for one that the user cannot take. */
export function useAlertActions(alert) {
  const { t } = useTranslation();
  const { sos, navigation } = useRuntime();
  const organisation = useOrganisation();
  const isOwn = useSession().userId === alert.userId;
  const isSelected = useSettings().selectedOrgId === alert.orgId;
  const { startDirectTalk, pendingUserId } = useStartDirectTalk();
  const acknowledgement = useAcknowledgeAlert(alert);
  const resolution = useResolveAlert(alert);
  const [isResolveArmed, setIsResolveArmed] = useState(false);
  const isOpen = alert.state === 'open';
  const canRespond = isSupervisor(organisation);
  const isDispatcher = canRespond && isPremium(organisation);
  const canTalk = isDispatcher && !isOwn && alert.channelKey !== null;
  const error = isOpen ? acknowledgement.error : resolution.error;

  const acknowledge = {
    variant: 'danger',
    icon: 'check',
    label: t('sos.action.acknowledge'),
    isLoading: acknowledgement.isPending,
    onPress: () => acknowledgement.mutate(),
  };
  // Resolving takes two presses, because a double tap on Acknowledge can land on it.
  const resolve = {
    variant: isResolveArmed ? 'primary' : 'secondary',
    icon: 'check-circle',
    label: isResolveArmed ? t('sos.action.confirmResolve') : t('sos.action.resolve'),
    isLoading: resolution.isPending,
    onPress: () => (isResolveArmed ? resolution.mutate() : setIsResolveArmed(true)),
  };
  const call = {
    variant: 'secondary',
    icon: 'mic',
    label: isDispatcher ? t('direct.kind.adminCall') : t('direct.kind.direct'),
    isLoading: pendingUserId === alert.userId,
    onPress() {
      sos.receiver.hideAlerts();
      startDirectTalk({
        userId: alert.userId,
        kind: isDispatcher ? 'adminCall' : 'direct',
        orgId: alert.orgId,
      });
    },
  };
  const showOnMap = {
    variant: 'secondary',
    icon: 'map',
    label: t('sos.action.showOnMap'),
    onPress() {
      sos.receiver.hideAlerts();
      navigation.openScreen({ orgId: alert.orgId, href: `/map?userId=${alert.userId}` });
    },
  };
  const switchOrganisation = {
    icon: 'repeat',
    label: t('sos.action.switchToTalk', { name: alert.organisationName }),
    onPress: () => navigation.openScreen({ orgId: alert.orgId }),
  };

  return {
    acknowledge: canRespond && isOpen ? acknowledge : null,
    resolve: canRespond && !isOpen ? resolve : null,
    call: isOwn ? null : call,
    showOnMap: alert.lat === null ? null : showOnMap,
    switchOrganisation: canTalk && !isOpen && !isSelected ? switchOrganisation : null,
    hasSosAudio: canTalk && !isOpen && isSelected,
    canRespond,
    errorMessage: error && getErrorMessage(error, t),
  };
}
