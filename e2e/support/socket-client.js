import { once } from 'node:events';
import { Encoder } from '@evan/opus/wasm/index.mjs';
import { expect } from '@playwright/test';
import WebSocket from 'ws';
import { SAMPLE_RATE_HZ, readSpeechSamples } from './speech.js';

const FRAME_DURATION_MS = 20;
const FRAME_SAMPLE_COUNT = (SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1000;
const IDLE_HEARTBEAT_INTERVAL_MS = 10_000;

function encodeSpeechPayloads(samples) {
  const encoder = new Encoder({ channels: 1, sample_rate: SAMPLE_RATE_HZ, application: 'voip' });
  return Array.from({ length: Math.floor(samples.length / FRAME_SAMPLE_COUNT) }, (_, index) => {
    const frame = samples.slice(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT);
    return Buffer.from(encoder.encode(frame)).toString('base64');
  });
}

/** Connects to the realtime endpoint in the JSON encoding. `events` holds everything that was received. */
export async function connectSocketClient({ apiUrl, token, orgId }) {
  const socket = new WebSocket(`${apiUrl.replace('http', 'ws')}/ws?orgId=${orgId}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data)));
  await once(socket, 'open');

  const sendEvent = (event) => socket.send(JSON.stringify(event));
  const heartbeatTimer = setInterval(() => sendEvent({ type: 'heartbeat' }), IDLE_HEARTBEAT_INTERVAL_MS);
  let audioTimer;
  socket.on('close', () => [heartbeatTimer, audioTimer].forEach(clearInterval));

  /** Resolves to the first event, at or after `startIndex` in `events`, that has all of `expectedFields`. */
  async function waitForEvent(expectedFields, startIndex = 0) {
    const findEvent = () =>
      events
        .slice(startIndex)
        .find((event) => Object.entries(expectedFields).every(([name, value]) => event[name] === value));
    await expect
      .poll(findEvent, { message: `an event with ${JSON.stringify(expectedFields)}`, intervals: [20] })
      .toBeDefined();
    return findEvent();
  }

  /** Sends `event`, and resolves to the next event that has all of `expectedFields`. */
  function exchangeEvent(event, expectedFields) {
    sendEvent(event);
    return waitForEvent(expectedFields, events.length);
  }

  /** Takes the floor and streams `samples` in a loop. Resolves to a function that releases the floor. */
  async function startTransmission(channelKey, samples = readSpeechSamples()) {
    const payloads = encodeSpeechPayloads(samples);
    await exchangeEvent({ type: 'floor.request', channelKey }, { type: 'floor.granted', channelKey });
    const startedAtMs = performance.now();
    let seq = 0;
    audioTimer = setInterval(() => {
      for (; seq * FRAME_DURATION_MS <= performance.now() - startedAtMs; seq += 1) {
        const payload = payloads[seq % payloads.length];
        sendEvent({ type: 'audio', channelKey, seq, codec: 'opus', sampleRate: SAMPLE_RATE_HZ, payload });
      }
    }, FRAME_DURATION_MS);

    return function stopTransmission() {
      clearInterval(audioTimer);
      return exchangeEvent({ type: 'floor.release', channelKey }, { type: 'floor.released', channelKey });
    };
  }

  return {
    events,
    sendEvent,
    waitForEvent,
    exchangeEvent,
    startTransmission,
    joinChannel: (channelKey) => exchangeEvent({ type: 'join', channelKey }, { type: 'joined', channelKey }),
    close: () => socket.terminate(),
  };
}
