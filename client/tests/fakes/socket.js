import { encodeAudioMessage, parseAudioMessage } from '~/audio/audio-message';

function createFakeSocket(options) {
  const socket = {
    send(data) {
      if (typeof data === 'string') socket.sentEvents.push(JSON.parse(data));
      else socket.sentAudio.push(parseAudioMessage(data));
    },
    close() {
      socket.isClosed = true;
    },

    ...options,
    isClosed: false,
    sentEvents: [],
    sentAudio: [],
    /** As on Android, this opens a socket that was closed during its handshake. */
    completeHandshake() {
      socket.isClosed = false;
      socket.onopen?.();
    },
    accept: () => socket.receive({ type: 'ready' }),
    receive: (event) => socket.onmessage?.({ data: JSON.stringify(event) }),
    receiveAudio: (message) => socket.onmessage?.({ data: encodeAudioMessage(message) }),
    drop: (code = 1006) => socket.onclose?.({ code }),
    /** Answers the latest `floor.request` with `event`; by default, with a grant. */
    answerFloorRequest(event) {
      const { channelKey, requestId, kind } = socket.sentEvents.findLast(
        ({ type }) => type === 'floor.request',
      );
      const grant = { type: 'floor.granted', streamId: 1, grantedAt: 0, expiresAt: 60_000, isOwn: true };
      socket.receive({ ...grant, channelKey, requestId, kind, ...event });
    },
  };
  return socket;
}

/** A socket factory whose latest socket, `current`, the test drives in the server's role. */
export function createFakeSocketFactory() {
  const factory = {
    open(options) {
      factory.current = createFakeSocket(options);
      factory.openCount += 1;
      return factory.current;
    },

    current: null,
    openCount: 0,
  };
  return factory;
}
