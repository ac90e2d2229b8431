import { parseAudioMessage } from '~/audio/audio-message';
import { createTimeout } from '~/utils/timeout';

import { getReconnectDelayMs } from './reconnect-delay';

const BINARY_SUBPROTOCOL = 'walkie.v1.binary';
const REJECTIONS_BY_CLOSE_CODE = { 4401: 'invalidSession', 4403: 'notAMember' };

export const CONNECT_TIMEOUT_MS = 10_000;
export const IDLE_HEARTBEAT_INTERVAL_MS = 30_000;
/** Longer than the 3 s stall that playback recovers from. */
export const HEARTBEAT_TIMEOUT_MS = 5000;
/** Leaves time to reconnect within 3 s of a network change. */
export const PROBE_TIMEOUT_MS = 1500;

function parseMessage(data) {
  try {
    return typeof data === 'string' ? { event: JSON.parse(data) } : { audio: parseAudioMessage(data) };
  } catch {
    // Like an unknown event type, a malformed message must not end the connection.
    return {};
  }
}

/**
 * Keeps one socket open: backoff, heartbeats and half-open detection. `onStatus` reports `connecting`
 * for the first attempt only, so that the offline banner stays steady during retries.
 */
export function createConnection({ socketFactory, clock, random, onStatus, onEvent, onAudio, onRejected }) {
  const retryTimeout = createTimeout(clock);
  const responseTimeout = createTimeout(clock);
  const heartbeatTimeout = createTimeout(clock);
  let endpoint = null;
  let socket = null;
  let status = 'idle';
  let attemptIndex = 0;
  /** One entry per unanswered heartbeat, oldest first. */
  let heartbeatCallbacks = [];

  function setStatus(nextStatus) {
    if (nextStatus === status) return;
    const previousStatus = status;
    status = nextStatus;
    onStatus(status, previousStatus);
  }

  function closeSocket() {
    for (const timeout of [retryTimeout, responseTimeout, heartbeatTimeout]) timeout.cancel();
    for (const callback of heartbeatCallbacks) callback?.(false);
    heartbeatCallbacks = [];
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores `close` during the handshake, and the socket then opens.
    const closingSocket = socket;
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.close();
    socket = null;
  }

  function scheduleRetry() {
    closeSocket();
    retryTimeout.start(openSocket, getReconnectDelayMs(attemptIndex, random()));
    attemptIndex += 1;
    setStatus('offline');
  }

  function replaceSocket() {
    if (status === 'idle') return;
    attemptIndex = 0;
    openSocket();
    if (status === 'online') setStatus('offline');
  }

  function handleClose({ code }) {
    // The retry stays scheduled after a rejection: the owner of the session decides whether to stop.
    scheduleRetry();
    if (code in REJECTIONS_BY_CLOSE_CODE) onRejected(REJECTIONS_BY_CLOSE_CODE[code]);
  }

  function handleMessage({ data }) {
    const { event, audio } = parseMessage(data);
    if (status === 'online' || event?.type === 'ready') responseTimeout.cancel();
    if (audio) onAudio(audio);
    if (typeof event?.type !== 'string') return;
    if (event.type === 'heartbeat') heartbeatCallbacks.shift()?.(true);
    if (event.type === 'ready') {
      attemptIndex = 0;
      heartbeatTimeout.start(sendHeartbeat, IDLE_HEARTBEAT_INTERVAL_MS);
      setStatus('online');
    }
    onEvent(event);
  }

  function openSocket() {
    closeSocket();
    socket = socketFactory.open({
      url: endpoint.url,
      token: endpoint.getToken(),
      protocols: [BINARY_SUBPROTOCOL],
    });
    socket.binaryType = 'arraybuffer';
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    responseTimeout.start(scheduleRetry, CONNECT_TIMEOUT_MS);
  }

  /** Sends a string or an ArrayBuffer, and returns false when there is no connection. */
  function sendMessage(data) {
    if (status !== 'online') return false;
    socket.send(data);
    return true;
  }

  function sendEvent(event) {
    return sendMessage(JSON.stringify(event));
  }

  function sendHeartbeat(onAnswer) {
    if (!sendEvent({ type: 'heartbeat' })) return;
    heartbeatCallbacks.push(onAnswer);
    heartbeatTimeout.start(sendHeartbeat, IDLE_HEARTBEAT_INTERVAL_MS);
    if (!responseTimeout.isPending()) responseTimeout.start(replaceSocket, HEARTBEAT_TIMEOUT_MS);
  }

  /** Checks an open socket with a short timeout, or skips the backoff when there is none. */
  function probe() {
    if (status === 'online') {
      sendHeartbeat();
      responseTimeout.start(replaceSocket, PROBE_TIMEOUT_MS);
    } else {
      replaceSocket();
    }
  }

  /** Resolves to `null` when the server does not answer. */
  function measureRoundTripMs() {
    if (status !== 'online') return Promise.resolve(null);
    const sentAtMs = clock.now();
    return new Promise((resolve) => {
      sendHeartbeat((isAnswered) => resolve(isAnswered ? clock.now() - sentAtMs : null));
    });
  }

  /** @param {{url: string, getToken: () => string}} nextEndpoint */
  function connect(nextEndpoint) {
    endpoint = nextEndpoint;
    attemptIndex = 0;
    openSocket();
    setStatus('connecting');
  }

  function disconnect() {
    closeSocket();
    setStatus('idle');
  }

  return {
    connect,
    disconnect,
    probe,
    replaceSocket,
    sendEvent,
    sendMessage,
    sendHeartbeat,
    measureRoundTripMs,
  };
}
