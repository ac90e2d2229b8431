import { getEntryStatus } from './entry-status';

/** Returns the `title` and `detail` that tell the sender the status of `entry`. */
export function getEntryText(entry, t) {
  const { alert } = entry;
  const getName = (name) => name ?? t('sos.unknownSupervisor');

  switch (getEntryStatus(entry)) {
    case 'queued':
      return { title: t('sos.own.queued'), detail: t('sos.own.queuedDetail') };
    case 'delivered':
      return { title: t('sos.own.delivered'), detail: t('sos.own.deliveredDetail') };
    case 'acknowledged':
      return {
        title: t('sos.own.acknowledged', { name: getName(alert.ackByName) }),
        detail: t('sos.own.acknowledgedDetail'),
      };
    case 'resolved':
      return {
        title: t('sos.own.resolved'),
        detail: t('sos.own.resolvedDetail', { name: getName(alert.resolvedByName) }),
      };
    case 'cancelling':
      return { title: t('sos.own.cancelling'), detail: t('sos.own.cancellingDetail') };
    case 'refused':
      return {
        title: alert ? t('sos.own.lost') : t('sos.own.refused'),
        detail: t([`errors.${entry.refusalCode}`, 'errors.unknown']),
      };
    default:
      return { title: t('sos.own.sending'), detail: t('sos.own.sendingDetail') };
  }
}
