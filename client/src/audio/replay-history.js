import { FRAME_MS } from './audio-format';

const MAX_REPLAY_COUNT = 20;

/** Keeps the packets of the last received transmissions in memory, and their summaries in `state.replays`. */
export function createReplayHistory(state) {
  const packetsBySummaryId = new Map();
  let lastId = 0;

  function add({ channelKey, speakerId, kind, grantedAt, startedAtMs, isMissed, packets }) {
    lastId += 1;
    const durationMs = packets.length * FRAME_MS;
    const replays = [
      { id: lastId, channelKey, speakerId, kind, grantedAt, startedAtMs, durationMs, isMissed },
      ...state.get().replays,
    ];
    packetsBySummaryId.set(lastId, packets);
    for (const evicted of replays.splice(MAX_REPLAY_COUNT)) packetsBySummaryId.delete(evicted.id);
    state.update({ replays });
  }

  function find(id) {
    const summary = state.get().replays.find((replay) => replay.id === id);
    return summary && { ...summary, packets: packetsBySummaryId.get(id) };
  }

  function markPlayed(id) {
    const { replays } = state.get();
    state.update({
      replays: replays.map((replay) => (replay.id === id ? { ...replay, isMissed: false } : replay)),
    });
  }

  function clear() {
    packetsBySummaryId.clear();
    state.update({ replays: [] });
  }

  return { add, find, markPlayed, clear };
}
