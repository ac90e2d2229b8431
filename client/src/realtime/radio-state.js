import { createEmitter } from '~/utils/emitter';

/**
 * @typedef {'normal' | 'broadcast' | 'adminCall' | 'sos'} FloorKind
 *
 * @typedef {object} TransmitState
 * @property {'idle' | 'requesting' | 'transmitting'} phase `transmitting` needs the grant and running capture.
 * @property {string | null} channelKey
 * @property {string | null} source
 * @property {boolean} isLatched True in toggle mode: the next press ends the transmission.
 * @property {number | null} startedAtMs The grant, on the device's clock.
 * @property {number | null} endsAtMs The time limit, on the device's clock.
 * @property {boolean} isEndingSoon
 *
 * @typedef {object} Notice Why the last press ended early. It clears after 3 s or at the next press.
 * @property {number} id
 * @property {'busy' | 'preempted' | 'timeLimit' | 'cutOff' | 'refused' | 'microphoneFailed'} reason
 * @property {string} channelKey
 * @property {string} [userId] Who holds the floor, or who pre-empted.
 * @property {FloorKind} [kind] The kind of that user's transmission.
 * @property {string} [code] The server's error code, for `refused`.
 *
 * @typedef {object} Replay
 * @property {number} id
 * @property {string} channelKey
 * @property {string} speakerId
 * @property {FloorKind} kind
 * @property {number} grantedAt On the server's clock, like `startedAt` of the logged Transmission.
 * @property {number} startedAtMs On the device's clock.
 * @property {number} durationMs
 * @property {boolean} isMissed True when some of it was not played.
 *
 * @typedef {object} RadioSnapshot Immutable. It never changes per audio frame.
 * @property {'idle' | 'connecting' | 'online' | 'offline'} connection `idle` without an organisation.
 * @property {boolean} isOnDuty
 * @property {boolean} isInterrupted True during a phone call.
 * @property {boolean} isAudioBlocked True until a gesture lets the browser play.
 * @property {import('~/audio/adapter-types').MicrophonePermission} microphonePermission
 * @property {string | null} selectedChannelKey
 * @property {string | null} directChannelKey
 * @property {string | null} targetChannelKey Where a press without a target transmits.
 * @property {string[]} joinedChannelKeys
 * @property {TransmitState} transmit
 * @property {Notice | null} notice
 * @property {{channelKey: string | null, speakerId: string | null, kind: FloorKind, isReplay: boolean,
 *   replayId: number | null} | null} receiving What is being played.
 * @property {Record<string, {holderId: string, kind: FloorKind, isOwn: boolean, grantedAt: number,
 *   startedAtMs: number}>} floors By joined key.
 * @property {Record<string, string[]>} presence Online user ids, by joined key.
 * @property {Record<string, {onlineCount: number, holderId: string | null}>} overview By channel key,
 *   while the `overview` topic is watched.
 * @property {{userId: string, channelKey: string | null}[] | null} onlineMembers Likewise.
 * @property {{channelKey: string, speakerId: string} | null} replyTarget Set for 5 s after scanned speech.
 * @property {Replay[]} replays Newest first.
 */

export const BROADCAST_KEY = 'broadcast';

/** @type {TransmitState} */
export const IDLE_TRANSMIT = {
  phase: 'idle',
  channelKey: null,
  source: null,
  isLatched: false,
  startedAtMs: null,
  endsAtMs: null,
  isEndingSoon: false,
};

/** @type {RadioSnapshot} */
export const INITIAL_SNAPSHOT = {
  connection: 'idle',
  isOnDuty: true,
  isInterrupted: false,
  isAudioBlocked: false,
  microphonePermission: 'undetermined',
  selectedChannelKey: null,
  directChannelKey: null,
  targetChannelKey: null,
  joinedChannelKeys: [],
  transmit: IDLE_TRANSMIT,
  notice: null,
  receiving: null,
  floors: {},
  presence: {},
  overview: {},
  onlineMembers: null,
  replyTarget: null,
  replays: [],
};

/** Holds the snapshot that the radio's parts write to and React reads. */
export function createRadioState() {
  const changes = createEmitter();
  let snapshot = INITIAL_SNAPSHOT;

  function update(patch) {
    if (Object.keys(patch).every((key) => patch[key] === snapshot[key])) return;
    snapshot = { ...snapshot, ...patch };
    changes.emit();
  }

  return { get: () => snapshot, update, subscribe: changes.subscribe };
}
