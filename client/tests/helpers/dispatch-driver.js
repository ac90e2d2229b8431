import { buildPacket } from '../fakes/codec';
import { GRANTED_AT_MS, runInAct, SPEAKER_ID } from './talk-driver';

/** Grants `channelKey` to another member and sends 400 ms. Resolves to a function that ends the speech. */
export async function startSpeechOn(
  { adapters, receiveEvent },
  channelKey,
  { streamId = 9, ...fields } = {},
) {
  const stream = { channelKey, streamId, holderId: SPEAKER_ID };
  const kind = channelKey === 'broadcast' ? 'broadcast' : 'normal';
  await receiveEvent({ ...stream, type: 'floor.granted', kind, grantedAt: GRANTED_AT_MS, ...fields });
  const packets = Array(5).fill(buildPacket());
  for (const seq of [0, 5, 10, 15])
    await runInAct(() => adapters.socket.current.receiveAudio({ streamId, seq, packets }));
  return () => receiveEvent({ ...stream, type: 'floor.released', reason: 'released' });
}

/** Changes the organisation on the server, and tells the app as the server does. */
export function replaceOrganisation({ http, receiveEvent }, organisation) {
  http.setRoutes({ 'GET /orgs': { items: [organisation] } });
  return receiveEvent({ type: 'resource.changed', resource: 'organisations' });
}
