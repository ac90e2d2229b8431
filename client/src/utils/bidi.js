const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

/** Returns `value` isolated, unless both it and the sentence of `direction` around it are left-to-right. */
export function isolateValue(value, direction) {
  if (direction === 'ltr' && !RIGHT_TO_LEFT_LETTER.test(value)) return value;
  return `${FIRST_STRONG_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Returns `text` as a right-to-left paragraph when it mixes scripts, as a callsign joined to a status does. */
export function markMixedText(text) {
  return RIGHT_TO_LEFT_LETTER.test(text) && /[a-z]/i.test(text) ? `${DIRECTION_MARKS.rtl}${text}` : text;
}

/** Renderers take a paragraph's direction from its first letter, so a leading value needs a mark before it. */
export function markDirection(sentence, direction) {
  return sentence.startsWith(FIRST_STRONG_ISOLATE) ? `${DIRECTION_MARKS[direction]}${sentence}` : sentence;
}
