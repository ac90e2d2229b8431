import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { LockedFeature } from '~/components/locked-feature';
import { ScanSheet } from '~/components/scan/scan-sheet';
import { TalkControl } from '~/components/talk/talk-control';
import { useReplays } from '~/hooks/use-replays';
import { MAX_SCAN_CHANNEL_COUNT, useScan } from '~/hooks/use-scan';
import { isPremium } from '~/utils/permissions';

/** Opens the scan picker. `renderButton(props)` replaces the talk screen's round control. */
export function ScanControl({ renderButton = (props) => <TalkControl {...props} /> }) {
  const { t } = useTranslation();
  const isLocked = !isPremium(useOrganisation());
  const { scannedIds } = useScan();
  const [isOpen, setIsOpen] = useState(false);
  const replays = useReplays().filter(({ channelKey }) => scannedIds.includes(channelKey));
  const missedCount = replays.filter(({ isMissed }) => isMissed).length;
  const isActive = scannedIds.length > 0;
  const label = isActive ? t('scan.active', { total: scannedIds.length }) : t('scan.title');

  return (
    <>
      <LockedFeature
        isLocked={isLocked}
        title={t('scan.title')}
        description={t('scan.locked', { limit: MAX_SCAN_CHANNEL_COUNT })}
      >
        {renderButton({
          icon: 'layers',
          label,
          isActive,
          badgeCount: missedCount,
          'aria-label': missedCount > 0 ? t('scan.missedLabel', { label, count: missedCount }) : label,
          onPress: () => setIsOpen(true),
        })}
      </LockedFeature>
      <ScanSheet isOpen={isOpen && !isLocked} replays={replays} onClose={() => setIsOpen(false)} />
    </>
  );
}
