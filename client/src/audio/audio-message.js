import { MAX_PACKET_BYTES } from './audio-format';

const HEADER_BYTES = 6;
const MAX_PACKETS_PER_MESSAGE = 5;

/**
 * @typedef {object} AudioMessage
 * @property {number} streamId Identifies one grant of the floor.
 * @property {number} seq The sequence number of the first packet.
 * @property {Uint8Array[]} packets One 20 ms Opus packet each.
 */

function checkPackets(packets) {
  if (packets.length < 1 || packets.length > MAX_PACKETS_PER_MESSAGE) {
    throw new RangeError(`packet count must be 1 to ${MAX_PACKETS_PER_MESSAGE}, got ${packets.length}`);
  }
  for (const { length } of packets) {
    if (length < 1 || length > MAX_PACKET_BYTES) {
      throw new RangeError(`packet length must be 1 to ${MAX_PACKET_BYTES} bytes, got ${length}`);
    }
  }
}

/**
 * Serialises a message in the `walkie.v1.binary` encoding.
 * @param {AudioMessage} message
 * @returns {ArrayBuffer}
 */
export function encodeAudioMessage({ streamId, seq, packets }) {
  checkPackets(packets);
  const bytes = new Uint8Array(packets.reduce((sum, packet) => sum + 1 + packet.length, HEADER_BYTES));
  const view = new DataView(bytes.buffer);
  view.setUint32(0, streamId);
  view.setUint16(4, seq);
  let offset = HEADER_BYTES;
  for (const packet of packets) {
    bytes[offset] = packet.length;
    bytes.set(packet, offset + 1);
    offset += 1 + packet.length;
  }
  return bytes.buffer;
}

/**
 * Parses a `walkie.v1.binary` message, and throws a RangeError when it is malformed.
 * @param {ArrayBuffer} buffer
 * @returns {AudioMessage}
 */
export function parseAudioMessage(buffer) {
  const bytes = new Uint8Array(buffer);
  const packets = [];
  let offset = HEADER_BYTES;
  while (offset < bytes.length) {
    const end = offset + 1 + bytes[offset];
    if (end > bytes.length) {
      throw new RangeError(`packet must end within ${bytes.length} bytes, got end offset ${end}`);
    }
    packets.push(bytes.subarray(offset + 1, end));
    offset = end;
  }
  checkPackets(packets);
  const view = new DataView(buffer);
  return { streamId: view.getUint32(0), seq: view.getUint16(4), packets };
}
