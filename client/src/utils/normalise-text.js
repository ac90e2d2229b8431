const INVISIBLE_TEXT = /^[\p{Zs}\p{Cf}\p{Mn}]*$/u;
const CODE_SEPARATORS = /[\p{Z}\p{Pd}\p{Cc}\p{Cf}]/gu;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Returns `text` with the digits of Arabic and Persian keyboards in ASCII. */
export function normaliseDigits(text) {
  // The zero of both digit ranges is at a multiple of 16.
  return text.replace(ARABIC_INDIC_DIGITS, (digit) => digit.charCodeAt(0) % 16);
}

/** Returns `text` as the server stores a name: NFC, trimmed, single spaces. Invisible text becomes empty. */
export function normaliseName(text) {
  const name = text.replace(/\s+/g, ' ').trim().normalize('NFC');
  return INVISIBLE_TEXT.test(name) ? '' : name;
}

/** Returns a typed or pasted code in upper case, without spaces or hyphens. */
export function normaliseCode(text) {
  return normaliseDigits(text).normalize('NFKC').replace(CODE_SEPARATORS, '').toUpperCase();
}

/** Returns the code in `text`, which is either a code or contains an invite link. */
export function extractInviteCode(text) {
  return normaliseCode(/\/invite\/([\w-]+)/.exec(text)?.[1] ?? text);
}

/** Splits `code` in two halves for reading aloud ("ABCD-EFGH"). */
export function formatInviteCode(code) {
  return `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
}

/** Returns true when `text` contains `searchText`, ignoring case and accents. */
export function matchesSearch(text, searchText) {
  const foldText = (value) =>
    normaliseName(normaliseDigits(value))
      .normalize('NFD')
      .replace(/\p{Mn}/gu, '')
      .toLowerCase();
  return foldText(text).includes(foldText(searchText));
}
