import { TransmissionRow } from '~/components/talk/transmission-row';
import { useChannelName } from '~/hooks/use-channel-name';

/** One transmission on a scanned channel, with its play button. */
export function ScanReplayRow({ replay }) {
  const { speakerId, startedAtMs, durationMs, channelKey } = replay;
  return (
    <TransmissionRow
      hasReplayColumn
      transmission={{ speakerId, durationMs, startedAt: startedAtMs }}
      replay={replay}
      source={useChannelName(channelKey)}
      nowMs={startedAtMs}
    />
  );
}
