import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_HOST } from './http.mjs';

/**
 * Starts a TCP proxy to the loopback port `targetPort`. Each direction delays a chunk by half of
 * `roundTripMs`, plus a uniform jitter of ±`jitterMs`, and keeps the chunks in order.
 */
export async function startLinkProxy({ targetPort, roundTripMs = 0, jitterMs = 0 }) {
  const sockets = new Set();
  const traffic = { byteCount: 0, chunkCount: 0 };

  function forwardChunks(source, destination) {
    let lastDelivery = Promise.resolve();
    function scheduleDelivery(deliver) {
      const delayMs = roundTripMs / 2 + (2 * Math.random() - 1) * jitterMs;
      lastDelivery = Promise.all([lastDelivery, delayMs > 0 && sleep(delayMs)]).then(deliver);
    }

    sockets.add(source);
    source.on('data', (chunk) => {
      traffic.byteCount += chunk.length;
      traffic.chunkCount += 1;
      scheduleDelivery(() => destination.write(chunk));
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => scheduleDelivery(() => destination.end()));
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    forwardChunks(client, upstream);
    forwardChunks(upstream, client);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port,
    getTraffic: () => ({ ...traffic }),
    /** Stops forwarding on the open connections without closing them. New connections work. */
    stall: () => sockets.forEach((socket) => socket.pause()),
    resume: () => sockets.forEach((socket) => socket.resume()),
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
