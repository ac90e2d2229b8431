import { ReplyButton } from '~/components/scan/reply-button';
import { ScannedSpeaker } from '~/components/scan/scanned-speaker';
import { useRadio } from '~/hooks/use-radio';
import { useScan } from '~/hooks/use-scan';

/** Says who is being heard on a scanned channel, then offers "Reply to …". Otherwise it renders nothing. */
export function ScanBar() {
  const { scannedIds } = useScan();
  const receiving = useRadio((snapshot) => snapshot.receiving);
  const replyKey = useRadio(({ replyTarget }) => replyTarget?.channelKey);
  const transmitKey = useRadio(({ transmit }) => transmit.channelKey);
  const selectedKey = useRadio((snapshot) => snapshot.selectedChannelKey);
  const isScanned = (channelKey) => channelKey !== selectedKey && scannedIds.includes(channelKey);

  if (!transmitKey && receiving && !receiving.isReplay && isScanned(receiving.channelKey))
    return <ScannedSpeaker channelKey={receiving.channelKey} speakerId={receiving.speakerId} />;
  if (isScanned(replyKey) && (!transmitKey || transmitKey === replyKey))
    return <ReplyButton channelKey={replyKey} />;
  return null;
}
