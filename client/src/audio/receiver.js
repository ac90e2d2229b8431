import { getPriority, isUrgent, selectStream } from './playback-priority';
import { createReplayHistory } from './replay-history';

/**
 * Records every incoming stream and decides which one is heard. It owns `receiving` and `replays` in
 * `state`. `canPlay` is false while the device cannot play at all.
 */
export function createReceiver({ player, clock, state, cues, canPlay, onStreamEnd }) {
  const history = createReplayHistory(state);
  const streamsById = new Map();
  /** A stream of `streamsById`, a replay, or `null`. */
  let current = null;

  const isUrgentStream = (stream) => isUrgent(getPriority(stream, state.get()));

  function setCurrent(next) {
    current = next;
    state.update({
      receiving: next && {
        channelKey: next.channelKey,
        speakerId: next.speakerId,
        kind: next.kind,
        isReplay: next.isReplay,
        replayId: next.isReplay ? next.id : null,
      },
    });
  }

  function findAudibleSource({ keepsReplay }) {
    if (!canPlay()) return null;
    const stream = state.get().isOnDuty ? selectStream([...streamsById.values()], state.get()) : null;
    if (stream && isUrgentStream(stream)) return stream;
    if (state.get().transmit.phase === 'transmitting') return null;
    return keepsReplay && current?.isReplay ? current : stream;
  }

  /** Applies the priority order again, after anything that it depends on has changed. */
  function refresh({ keepsReplay = true } = {}) {
    const next = findAudibleSource({ keepsReplay });
    if (next === current) return;
    if (next) player.startStream();
    else player.stop();
    setCurrent(next);
  }

  function startStream({ streamId, channelKey, holderId, kind, grantedAt }) {
    if (streamsById.has(streamId)) return;
    streamsById.set(streamId, {
      streamId,
      channelKey,
      speakerId: holderId,
      kind,
      grantedAt,
      startedAtMs: clock.now(),
      packets: [],
      isMissed: false,
      isReplay: false,
    });
    refresh({ keepsReplay: false });
  }

  function pushMessage(message) {
    const stream = streamsById.get(message.streamId);
    if (!stream) return;
    stream.packets.push(...message.packets);
    if (stream === current) player.pushMessage(message);
    else stream.isMissed = true;
  }

  /** Ends the streams that match `predicate`. `isComplete` means that the speaker has finished. */
  function endStreams(predicate, { isComplete }) {
    for (const stream of [...streamsById.values()].filter(predicate)) {
      streamsById.delete(stream.streamId);
      const hasAudio = stream.packets.length > 0;
      if (stream === current) {
        player.finishStream(isComplete && hasAudio ? cues.getEndTone() : null);
        setCurrent(null);
      }
      if (hasAudio) {
        history.add(stream);
        onStreamEnd(stream);
      }
    }
    refresh();
  }

  function finishReplay() {
    setCurrent(null);
    refresh();
  }

  /** Plays a recording in place of ordinary live speech, which is then marked as missed. */
  function playRecording(recording) {
    const isPlayingUrgentStream = current && !current.isReplay && isUrgentStream(current);
    if (!canPlay() || isPlayingUrgentStream || state.get().transmit.phase !== 'idle') return false;
    setCurrent({ ...recording, isReplay: true });
    player.playRecording(recording.packets, finishReplay);
    return true;
  }

  function playReplay(id) {
    const replay = history.find(id);
    if (replay && playRecording(replay)) history.markPlayed(id);
  }

  function stopReplay() {
    refresh({ keepsReplay: false });
  }

  function clearReplays() {
    stopReplay();
    history.clear();
  }

  return {
    startStream,
    pushMessage,
    endStreams,
    refresh,
    playRecording,
    playReplay,
    stopReplay,
    clearReplays,
  };
}
