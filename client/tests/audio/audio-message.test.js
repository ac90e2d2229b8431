import fc from 'fast-check';

import { encodeAudioMessage, parseAudioMessage } from '~/audio/audio-message';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const messages = fc.record({
  streamId: fc.integer({ min: 0, max: 0xffffffff }),
  seq: fc.integer({ min: 0, max: 0xffff }),
  packets: fc.array(fc.uint8Array({ minLength: 1, maxLength: 255, size: 'max' }), {
    minLength: 1,
    maxLength: 5,
  }),
});

test('writes a big-endian header and length-prefixed packets', () => {
  const buffer = encodeAudioMessage({ streamId: 0x01020304, seq: 0x0506, packets: [Uint8Array.of(7, 8)] });

  expect([...new Uint8Array(buffer)]).toEqual([1, 2, 3, 4, 5, 6, 2, 7, 8]);
});

test('parses every message that it encodes', () => {
  fc.assert(
    fc.property(messages, (message) => {
      expect(parseAudioMessage(encodeAudioMessage(message))).toEqual(message);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary bytes either parse without loss or throw a RangeError', () => {
  fc.assert(
    fc.property(fc.uint8Array({ max: 4, maxLength: 24, size: 'max' }), (bytes) => {
      let message;
      try {
        message = parseAudioMessage(bytes.buffer);
      } catch (error) {
        return error instanceof RangeError;
      }
      return new Uint8Array(encodeAudioMessage(message)).join() === bytes.join();
    }),
    PROPERTY_OPTIONS,
  );
});

test('refuses a packet that its length byte cannot describe', () => {
  expect(() => encodeAudioMessage({ streamId: 1, seq: 0, packets: [new Uint8Array(912)] })).toThrow(
    'packet length must be 1 to 255 bytes, got 912',
  );
});
