import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMembersQuery } from '~/api/members';
import { getAlertTimeMs } from '~/api/sos-alerts';
import { OwnAlertDialog } from '~/components/sos/own-alert-dialog';
import { StatusStrip } from '~/components/sos/status-strip';
import { StripAction } from '~/components/sos/strip-action';
import { useRuntime } from '~/contexts/runtime-context';
import { useEmergencyCall } from '~/hooks/use-emergency-call';
import { useLocationSharing } from '~/hooks/use-location-sharing';
import { useNow } from '~/hooks/use-now';
import { getEntryStatus, isEntryFinished, isEntryUnsent } from '~/sos/entry-status';
import { getEntryText } from '~/sos/entry-text';
import { isSupervisor } from '~/utils/permissions';

const COUNTDOWN_INTERVAL_MS = 250;

const APPEARANCES = {
  sending: { fill: 'danger', icon: 'upload-cloud' },
  queued: { fill: 'danger', icon: 'clock' },
  delivered: { fill: 'danger', icon: 'radio' },
  acknowledged: { fill: 'receiving', icon: 'check-circle' },
  resolved: { fill: 'slate', icon: 'check' },
  cancelling: { fill: 'slate', icon: 'x-circle' },
  refused: { fill: 'danger', icon: 'alert-octagon' },
};

function getCancelLabel(entry, nowMs, t) {
  if (isEntryUnsent(entry)) return t('sos.own.cancel');
  if (isEntryFinished(entry) || entry.isCancelPending) return null;
  const { alert } = entry;
  const startMs = Math.max(nowMs, getAlertTimeMs(alert, 'receivedAt'));
  const secondsLeft = Math.ceil((getAlertTimeMs(alert, 'cancellableUntil') - startMs) / 1000);
  return secondsLeft > 0 ? t('sos.own.cancelWithin', { seconds: secondsLeft }) : null;
}

function useIsOnlySupervisor({ orgId, userId }) {
  const { data: members } = useQuery({ ...getMembersQuery(useRuntime().api, orgId), enabled: false });
  return members?.filter(isSupervisor).every((member) => member.userId === userId) ?? false;
}

/**
 * Tells the sender whether help has seen their alert. Its first row, which only opens the details, appears
 * where the SOS button was, so that a second touch there cannot cancel the alert.
 */
export function OwnAlertBanner({ entry }) {
  const { t } = useTranslation();
  const { sos, locationSharing } = useRuntime();
  const { queue } = sos;
  const { access } = useLocationSharing();
  const emergencyCall = useEmergencyCall();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const cancelLabel = getCancelLabel(entry, useNow(COUNTDOWN_INTERVAL_MS), t);
  const status = getEntryStatus(entry);
  const hasNoResponder = useIsOnlySupervisor(entry) && status === 'delivered';
  const text = { ...getEntryText(entry, t), ...(hasNoResponder && { detail: t('sos.own.onlySupervisor') }) };
  const openDialog = () => setIsDialogOpen(true);

  const actions = [
    cancelLabel && { key: 'cancel', label: cancelLabel, onPress: () => queue.cancelAlert(entry.id) },
    ['sending', 'queued', 'delivered'].includes(status) && {
      key: 'note',
      label: t('sos.own.addNote'),
      onPress: openDialog,
    },
    (['queued', 'refused'].includes(status) || (status === 'delivered' && !cancelLabel)) && {
      key: 'call',
      ...emergencyCall,
    },
    access === 'undetermined' &&
      entry.isFromThisDevice &&
      !isEntryFinished(entry) && {
        key: 'location',
        label: t('sos.emergency.allowLocation'),
        onPress: () => locationSharing.requestAccess().then(queue.reportPosition),
      },
    status === 'refused' && { key: 'retry', label: t('ui.retry'), onPress: () => queue.retryAlert(entry.id) },
    isEntryFinished(entry) && {
      key: 'dismiss',
      label: t('sos.own.dismiss'),
      onPress: () => queue.dismissAlert(entry.id),
    },
  ].filter(Boolean);

  return (
    <>
      <StatusStrip {...APPEARANCES[status]} {...text} onPress={openDialog}>
        {actions.length > 0
          ? actions.map(({ key, ...action }) => <StripAction key={key} {...action} />)
          : null}
      </StatusStrip>
      <OwnAlertDialog entry={entry} {...text} isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}
