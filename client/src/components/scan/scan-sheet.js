import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOrganisation } from '~/api/organisations';
import { BottomSheet } from '~/components/bottom-sheet';
import { Button } from '~/components/button';
import { EmptyState } from '~/components/empty-state';
import { ScanReplayRow } from '~/components/scan/scan-replay-row';
import { Section } from '~/components/section';
import { SwitchRow } from '~/components/switch-row';
import { Text } from '~/components/text';
import { MAX_SCAN_CHANNEL_COUNT, useScan } from '~/hooks/use-scan';
import { getSelectedChannelId } from '~/redux/settings-slice';
import { isSupervisor } from '~/utils/permissions';

/** Chooses the scanned channels, and lists `replays`, what was said on them. */
export function ScanSheet({ isOpen, replays, onClose }) {
  const { t } = useTranslation();
  const canManage = isSupervisor(useOrganisation());
  const selectedChannelId = useSelector(getSelectedChannelId);
  const { dispatchChannels, scannedIds, setScannedIds } = useScan();
  const isFull = scannedIds.length >= MAX_SCAN_CHANNEL_COUNT;
  const limit = MAX_SCAN_CHANNEL_COUNT;

  function openChannelManagement() {
    onClose();
    router.push('/manage-channels');
  }

  function setIsScanned(channelId, isScanned) {
    setScannedIds(isScanned ? [...scannedIds, channelId] : scannedIds.filter((id) => id !== channelId));
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('scan.title')}>
      {dispatchChannels.length === 0 ? (
        <EmptyState
          icon="layers"
          title={t('scan.empty.title')}
          hint={canManage ? t('scan.empty.supervisorHint') : t('scan.empty.memberHint')}
          actionLabel={t('scan.empty.action')}
          onAction={canManage ? openChannelManagement : undefined}
        />
      ) : (
        <Text variant="callout" tone="muted" className="px-2">
          {isFull ? t('scan.limitReached', { limit }) : t('scan.hint', { limit })}
        </Text>
      )}
      {dispatchChannels.map(({ id, name, isPrivate }) => (
        <SwitchRow
          key={id}
          icon={isPrivate ? 'lock' : 'radio'}
          label={name}
          description={id === selectedChannelId ? t('scan.ownChannel') : undefined}
          value={scannedIds.includes(id)}
          disabled={isFull && !scannedIds.includes(id)}
          onValueChange={(isScanned) => setIsScanned(id, isScanned)}
        />
      ))}
      {scannedIds.length > 0 ? (
        <Button variant="secondary" label={t('scan.stop')} onPress={() => setScannedIds([])} />
      ) : null}
      {replays.length > 0 ? (
        <Section title={t('scan.recent')}>
          {replays.map((replay) => (
            <ScanReplayRow key={replay.id} replay={replay} />
          ))}
        </Section>
      ) : null}
    </BottomSheet>
  );
}
