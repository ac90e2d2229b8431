import { createOutgoingStream, dropLeadingSilence } from '~/audio/outgoing-stream';
import { getMeterLevel } from '~/audio/signal-level';
import { createTimeout } from '~/utils/timeout';

import { IDLE_TRANSMIT } from './radio-state';

export const FLOOR_REQUEST_TIMEOUT_MS = 3000;
export const NOTICE_DURATION_MS = 3000;
const FLOOR_HEARTBEAT_INTERVAL_MS = 1000;
const TIME_LIMIT_WARNING_MS = 5000;

/**
 * @typedef {object} Press
 * @property {string} source
 * @property {string} channelKey
 * @property {'normal' | 'sos'} kind
 * @property {boolean} isLatched
 */

/**
 * The transmit state machine. It owns `transmit` and `notice` in `state`.
 *
 * A press starts capture and requests the floor at once. Frames wait until both have succeeded. After
 * the release, capture is drained and flushed before the floor is returned. Heartbeats, the warning and
 * the time limit follow captured frames, so they work while JavaScript timers are frozen.
 */
export function createTransmitter(dependencies) {
  const { capture, codec, clock, connection, state, cues } = dependencies;
  const { availability, getProfile, onChannelKeyChange, onLevel } = dependencies;
  const requestTimeout = createTimeout(clock);
  const noticeTimeout = createTimeout(clock);
  let lastId = 0;
  let attempt = null;
  /** A press that arrived while the previous attempt was still draining. */
  let queuedPress = null;

  function publishState() {
    const press = getActivePress();
    if (!press) return state.update({ transmit: IDLE_TRANSMIT });
    const { channelKey, source, isLatched } = press;
    const transmit = { ...IDLE_TRANSMIT, phase: 'requesting', channelKey, source, isLatched };
    if (press === attempt.press && attempt.stream) {
      const { startedAtMs, endsAtMs } = attempt.grant;
      Object.assign(transmit, {
        phase: 'transmitting',
        startedAtMs,
        endsAtMs,
        isEndingSoon: attempt.hasWarned,
      });
    }
    state.update({ transmit });
  }

  function showNotice(notice) {
    lastId += 1;
    state.update({ notice: { id: lastId, ...notice } });
    noticeTimeout.start(() => state.update({ notice: null }), NOTICE_DURATION_MS);
    cues.playCue('error');
  }

  /** Ends the attempt at once. Frames that were not sent are discarded. */
  function endAttempt(notice) {
    const { press, session, stream, requestId } = attempt;
    const nextPress = queuedPress;
    attempt = null;
    queuedPress = null;
    requestTimeout.cancel();
    session?.close();
    stream?.close();
    // Also sent without a grant, because one may be on its way.
    if (requestId) connection.sendEvent({ type: 'floor.release', channelKey: press.channelKey });
    onLevel(0);
    if (nextPress && !notice) return beginAttempt(nextPress);
    onChannelKeyChange(null);
    if (notice) showNotice({ ...notice, channelKey: press.channelKey });
    publishState();
  }

  function finishIfDrained() {
    if (!attempt.isDrained) return;
    const isWaitingForGrant = !attempt.grant && dropLeadingSilence(attempt.earlyFrames).length > 0;
    if (isWaitingForGrant) return;
    attempt.stream?.flush();
    endAttempt();
  }

  function startStreamIfReady() {
    if (!attempt.grant || !attempt.isCapturing) return;
    attempt.stream = createOutgoingStream({
      codec,
      profile: getProfile(),
      streamId: attempt.grant.streamId,
      sendMessage: connection.sendMessage,
    });
    if (!attempt.isReleased) cues.playCue('granted');
    for (const frame of dropLeadingSilence(attempt.earlyFrames)) attempt.stream.push(frame);
    attempt.earlyFrames = [];
    publishState();
  }

  function handleFrame(frame) {
    onLevel(getMeterLevel(frame));
    if (!attempt.stream) return attempt.earlyFrames.push(frame);
    attempt.stream.push(frame);

    const nowMs = clock.now();
    const remainingMs = attempt.grant.endsAtMs - nowMs;
    if (remainingMs <= 0) {
      attempt.stream.flush();
      return endAttempt({ reason: 'timeLimit' });
    }
    if (remainingMs <= TIME_LIMIT_WARNING_MS && !attempt.hasWarned) {
      attempt.hasWarned = true;
      cues.playCue('warning');
      publishState();
    }
    if (nowMs - attempt.heartbeatAtMs >= FLOOR_HEARTBEAT_INTERVAL_MS) {
      attempt.heartbeatAtMs = nowMs;
      connection.sendHeartbeat();
    }
  }

  /** Wraps an asynchronous callback so that it is ignored once its attempt has ended. */
  function bindToAttempt(callback) {
    const boundAttempt = attempt;
    return (value) => {
      if (attempt === boundAttempt) callback(value);
    };
  }

  function requestFloor() {
    const { channelKey, kind } = attempt.press;
    attempt.session = capture.open({
      onStart: bindToAttempt(() => {
        attempt.isCapturing = true;
        startStreamIfReady();
      }),
      onFrame: bindToAttempt(handleFrame),
      onError: bindToAttempt(() => endAttempt({ reason: 'microphoneFailed' })),
    });
    lastId += 1;
    attempt.requestId = String(lastId);
    onChannelKeyChange(channelKey);
    connection.sendEvent({ type: 'floor.request', channelKey, kind, requestId: attempt.requestId });
    requestTimeout.start(() => {
      endAttempt({ reason: 'cutOff' });
      connection.probe();
    }, FLOOR_REQUEST_TIMEOUT_MS);
  }

  function handlePreparation(canCapture) {
    if (canCapture) requestFloor();
    else endAttempt({ reason: 'microphoneFailed' });
  }

  function beginAttempt(press) {
    attempt = {
      press,
      requestId: null,
      session: null,
      grant: null,
      stream: null,
      earlyFrames: [],
      heartbeatAtMs: clock.now(),
      isCapturing: false,
      isReleased: false,
      isDrained: false,
      hasWarned: false,
    };
    if (availability.canCapture()) requestFloor();
    else availability.prepareCapture().then(bindToAttempt(handlePreparation));
    // Published last, so that the render it causes does not delay the microphone or the request.
    noticeTimeout.cancel();
    state.update({ notice: null });
    publishState();
  }

  /** Returns the press that is still held or latched, if any. */
  function getActivePress() {
    return attempt?.isReleased ? queuedPress : (attempt?.press ?? null);
  }

  /** @param {Press} press */
  function start(press) {
    if (getActivePress()) return;
    if (!attempt) return beginAttempt(press);
    queuedPress = press;
    publishState();
  }

  /** Ends the active press, after sending everything that was said. */
  function stop() {
    if (!getActivePress()) return;
    if (!attempt.session) return endAttempt();
    queuedPress = null;
    if (!attempt.isReleased) {
      attempt.isReleased = true;
      attempt.session.close().then(
        bindToAttempt(() => {
          attempt.isDrained = true;
          finishIfDrained();
        }),
      );
    }
    publishState();
  }

  /** Ends any transmission at once, with an optional notice. */
  function abort(notice) {
    queuedPress = null;
    if (attempt) endAttempt(notice);
  }

  function handleGrant({ streamId, grantedAt, expiresAt }) {
    requestTimeout.cancel();
    const startedAtMs = clock.now();
    attempt.grant = { streamId, startedAtMs, endsAtMs: startedAtMs + expiresAt - grantedAt };
    startStreamIfReady();
    finishIfDrained();
  }

  function getReleaseNotice({ reason, preemptedBy, preemptedByKind }) {
    if (reason === 'time_limit') return { reason: 'timeLimit' };
    if (reason === 'preempted') return { reason: 'preempted', userId: preemptedBy, kind: preemptedByKind };
    return { reason: reason === 'heartbeat_timeout' && !attempt.isCapturing ? 'microphoneFailed' : 'cutOff' };
  }

  function handleEvent(event) {
    if (!attempt?.requestId) return;
    if (attempt.grant) {
      if (event.type === 'floor.released' && event.streamId === attempt.grant.streamId) {
        endAttempt(getReleaseNotice(event));
      } else if (event.type === 'left' && event.channelKey === attempt.press.channelKey) {
        endAttempt({ reason: 'cutOff' });
      }
    } else if (event.requestId === attempt.requestId) {
      if (event.type === 'floor.granted') handleGrant(event);
      else if (event.type === 'floor.busy')
        endAttempt({ reason: 'busy', userId: event.holderId, kind: event.kind });
      else if (event.type === 'error') endAttempt({ reason: 'refused', code: event.code });
    }
  }

  return { start, stop, abort, handleEvent, getActivePress, getChannelKey: () => attempt?.press.channelKey };
}
