import fc from 'fast-check';

import {
  getKeyMapping,
  getRefusalReason,
  isMappedKey,
  NO_KEY_MAPPING,
  PTT_BROADCASTS,
} from '~/device/key-mapping';

const keyEvents = fc.oneof(
  fc.record({ keyCode: fc.nat(1100) }),
  fc.record({ keyCode: fc.nat(255), keyName: fc.string() }),
  fc.record({ broadcast: fc.constantFrom(...PTT_BROADCASTS) }),
);

test('a key matches its own mapping, and never the empty mapping', () => {
  const property = fc.property(
    keyEvents,
    (event) => isMappedKey(event, getKeyMapping(event)) && !isMappedKey(event, NO_KEY_MAPPING),
  );

  fc.assert(property, { seed: 1 });
});

test("a keyboard's O and U stay distinct, although Android uses their codes for one headset button", () => {
  const mapping = getKeyMapping({ keyCode: 85, keyName: 'KeyU' });

  expect(isMappedKey({ keyCode: 79, keyName: 'KeyO' }, mapping)).toBe(false);
});

test.each([
  [{ keyCode: 24 }, 'volume'],
  [{ keyCode: 25 }, 'volume'],
  [{ keyCode: 4 }, 'system'],
  [{ keyCode: 79 }, null],
  [{ broadcast: 'sonim' }, null],
  [{ keyCode: 175, keyName: 'AudioVolumeUp' }, 'volume'],
  [{ keyCode: 32, keyName: 'Space' }, 'space'],
  [{ keyCode: 9, keyName: 'Tab' }, 'system'],
  [{ keyCode: 119, keyName: 'F8' }, null],
])('the refusal reason of %j is %s', (event, expected) => {
  expect(getRefusalReason(event)).toBe(expected);
});
