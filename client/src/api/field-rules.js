// Each rule is a function from Joi to a schema, because the browser loads Joi at the first validation.
import { extractInviteCode, normaliseCode, normaliseDigits, normaliseName } from '~/utils/normalise-text';
import { isServerUrlAllowed, parseServerUrl } from '~/utils/server-url';

import constraints from './generated/constraints.json';

const SIGN_IN_CODE_LENGTH = 6;
const INVITE_CODE_LENGTH = 8;

// Joi's own length rules count UTF-16 units, and the server counts code points.
const countCodePoints = (text) => [...text].length;

/** A rule that converts the input with `normalise` and fails with the message that `findError` returns. */
function createRule(normalise, findError) {
  return (Joi) =>
    Joi.any().custom((input, helpers) => {
      const value = normalise(input);
      const message = findError(value);
      return message ? helpers.message({ custom: message }) : value;
    });
}

/** A name within the limits `{minLength, maxLength}`. */
export function createNameRule(t, { minLength, maxLength }) {
  return createRule(normaliseName, (name) => {
    const length = countCodePoints(name);
    if (length === 0) return t('validation.nameRequired');
    if (length < minLength) return t('validation.tooShort', { count: minLength });
    if (length > maxLength) return t('validation.tooLong', { count: maxLength, length });
    return null;
  });
}

/** An optional line of text within the limit `{maxLength}`. */
export function createNoteRule(t, { maxLength }) {
  return createRule(
    (text) => normaliseName(text.replace(/\p{Cc}/gu, ' ')),
    (note) => {
      const length = countCodePoints(note);
      return length > maxLength ? t('validation.tooLong', { count: maxLength, length }) : null;
    },
  );
}

/** An optional callsign, upper-cased; null when empty. */
export function createCallsignRule(t) {
  const { maxLength, pattern } = constraints.ProfileUpdate.callsign;
  return createRule(
    (text) => normaliseDigits(text).trim().toUpperCase() || null,
    (callsign) => {
      if (callsign === null) return null;
      if (!new RegExp(pattern).test(callsign)) return t('validation.callsignCharacters');
      if (callsign.length > maxLength)
        return t('validation.tooLong', { count: maxLength, length: callsign.length });
      return null;
    },
  );
}

/** An email address. */
export function createEmailRule(t) {
  return (Joi) =>
    Joi.string()
      .trim()
      .email({ tlds: false })
      .messages({
        'string.empty': t('validation.emailRequired'),
        'string.email': t('validation.emailInvalid'),
      });
}

/** The emailed sign-in code. The server accepts the digits of any script. */
export function createSignInCodeRule(t) {
  return createRule(normaliseCode, (code) =>
    countCodePoints(code) === SIGN_IN_CODE_LENGTH && /^\p{Nd}+$/u.test(code)
      ? null
      : t('validation.signInCode', { count: SIGN_IN_CODE_LENGTH }),
  );
}

/** An invite code, or a pasted invite link. */
export function createInviteCodeRule(t) {
  return createRule(extractInviteCode, (code) =>
    countCodePoints(code) === INVITE_CODE_LENGTH
      ? null
      : t('validation.inviteCode', { count: INVITE_CODE_LENGTH }),
  );
}

/** A whole number within the limits `{minimum, maximum}`. */
export function createIntegerRule(t, { minimum, maximum }) {
  return createRule(
    (input) => Number(normaliseDigits(String(input))),
    (value) =>
      Number.isInteger(value) && value >= minimum && value <= maximum
        ? null
        : t('validation.integerRange', { minimum, maximum }),
  );
}

/** The address of a server. */
export function createServerUrlRule(t, serverPolicy) {
  return createRule(parseServerUrl, (serverUrl) => {
    if (serverUrl === null) return t('validation.serverUrlInvalid');
    return isServerUrlAllowed(serverUrl, serverPolicy) ? null : t('validation.serverUrlInsecure');
  });
}
