import { BROADCAST_KEY } from './radio-state';

/**
 * @typedef {'offDuty' | 'offline' | 'connecting' | 'phoneCall' | 'microphoneDenied' | 'noChannel'} DisabledReason
 *
 * @typedef {object} PttState
 * @property {DisabledReason | import('./radio-state').Notice['reason'] | 'idle' | 'requesting' |
 *   'transmitting' | 'endingSoon' | 'receiving' | 'audioBlocked'} state
 * @property {boolean} isDisabled
 * @property {string | null} channelKey
 * @property {string | null} speakerId Who else is talking here or broadcasting, in every state.
 * @property {import('./radio-state').FloorKind | null} kind The kind of the notice's or speaker's floor.
 * @property {string | null} userId Who made the channel busy, or who pre-empted.
 * @property {string | null} code The server's error code, for `refused`.
 * @property {boolean} isLatched
 * @property {number | null} startedAtMs When the own or the speaker's transmission began on this device.
 * @property {number | null} endsAtMs
 */

/** @returns {DisabledReason | null} Why a press on `channelKey` cannot transmit. */
export function getDisabledReason(snapshot, channelKey) {
  if (!snapshot.isOnDuty) return 'offDuty';
  if (snapshot.connection === 'offline') return 'offline';
  if (snapshot.isInterrupted) return 'phoneCall';
  if (snapshot.microphonePermission === 'denied') return 'microphoneDenied';
  if (snapshot.connection !== 'online') return 'connecting';
  return channelKey ? null : 'noChannel';
}

function getActiveState({ phase, isEndingSoon }) {
  return phase === 'transmitting' && isEndingSoon ? 'endingSoon' : phase;
}

/**
 * Returns what the PTT button of `channelKey` shows.
 * @param {import('./radio-state').RadioSnapshot} snapshot
 * @returns {PttState}
 */
export function getPttState(snapshot, channelKey = snapshot.targetChannelKey) {
  const disabledReason = getDisabledReason(snapshot, channelKey);
  const transmit = channelKey && snapshot.transmit.channelKey === channelKey ? snapshot.transmit : null;
  const notice = snapshot.notice?.channelKey === channelKey ? snapshot.notice : null;
  const floor = [snapshot.floors[channelKey], snapshot.floors[BROADCAST_KEY]].find(
    (candidate) => candidate && !candidate.isOwn,
  );
  const restingState = snapshot.isAudioBlocked ? 'audioBlocked' : floor ? 'receiving' : 'idle';

  return {
    state: disabledReason ?? (transmit && getActiveState(transmit)) ?? notice?.reason ?? restingState,
    isDisabled: disabledReason !== null,
    channelKey,
    speakerId: floor?.holderId ?? null,
    kind: notice?.kind ?? floor?.kind ?? null,
    userId: notice?.userId ?? null,
    code: notice?.code ?? null,
    isLatched: transmit?.isLatched ?? false,
    startedAtMs: (transmit ?? floor)?.startedAtMs ?? null,
    endsAtMs: transmit?.endsAtMs ?? null,
  };
}
