import fc from 'fast-check';
import Joi from 'joi';

import {
  createCallsignRule,
  createEmailRule,
  createIntegerRule,
  createInviteCodeRule,
  createNameRule,
  createServerUrlRule,
  createSignInCodeRule,
} from '~/api/field-rules';
import constraints from '~/api/generated/constraints.json';
import { normaliseName } from '~/utils/normalise-text';

const t = (key) => key;
const RULES = {
  name: createNameRule(t, constraints.ProfileUpdate.displayName),
  callsign: createCallsignRule(t),
  email: createEmailRule(t),
  signInCode: createSignInCodeRule(t),
  inviteCode: createInviteCodeRule(t),
  usesLeft: createIntegerRule(t, constraints.InviteCreate.usesLeft),
  serverUrl: createServerUrlRule(t, { isCleartextAllowed: false }),
};

test.each([
  ['name', '  Luis \t Bravo ', 'Luis Bravo'],
  ['name', '𠮷'.repeat(40), '𠮷'.repeat(40)],
  ['name', 'e\u0301'.repeat(40), 'é'.repeat(40)],
  ['callsign', ' van7', 'VAN7'],
  ['callsign', '  ', null],
  ['email', ' jo+work@example.com ', 'jo+work@example.com'],
  ['signInCode', '123-456 ', '123456'],
  ['signInCode', '١٢٣٤٥٦', '123456'],
  ['inviteCode', 'abcd-۲۳٤٥', 'ABCD2345'],
  ['callsign', 'van٧', 'VAN7'],
  ['usesLeft', '١٢', 12],
  ['inviteCode', 'abcd – 2345\u200b', 'ABCD2345'],
  ['inviteCode', 'Join us: https://radio.example.com/invite/ABCD2345\nOr enter the code', 'ABCD2345'],
  ['usesLeft', ' 100 ', 100],
  ['serverUrl', 'Radio.Example.com/api/', 'https://radio.example.com/api'],
])('%s accepts %j as %j', (ruleName, input, expectedValue) => {
  expect(RULES[ruleName](Joi).validate(input)).toEqual({ value: expectedValue });
});

test.each([
  ['name', ' \u200b ', 'nameRequired'],
  ['name', '𠮷', 'tooShort'],
  ['name', 'x'.repeat(41), 'tooLong'],
  ['callsign', 'VAN 7', 'callsignCharacters'],
  ['callsign', 'A'.repeat(13), 'tooLong'],
  ['email', '', 'emailRequired'],
  ['email', 'jo@example', 'emailInvalid'],
  ['signInCode', '12345x', 'signInCode'],
  ['inviteCode', 'ABCD', 'inviteCode'],
  ['usesLeft', '101', 'integerRange'],
  ['usesLeft', '', 'integerRange'],
  ['serverUrl', 'ftp://example.com', 'serverUrlInvalid'],
  ['serverUrl', '', 'serverUrlInvalid'],
  ['serverUrl', 'http://192.168.1.20:8000', 'serverUrlInsecure'],
])('%s refuses %j with %s', (ruleName, input, expectedKey) => {
  expect(RULES[ruleName](Joi).validate(input).error.message).toBe(`validation.${expectedKey}`);
});

test('normalising a name twice changes nothing more', () => {
  const isIdempotent = (text) => normaliseName(normaliseName(text)) === normaliseName(text);

  fc.assert(fc.property(fc.string({ unit: 'binary' }), isIdempotent), { seed: 1 });
});
