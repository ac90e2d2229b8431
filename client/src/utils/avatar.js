import { AVATAR_COLORS } from '~/constants/theme';

/** Returns the first code point of the first and last word of `name`, upper-cased. */
export function getInitials(name) {
  const words = (name ?? '').split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  const initials = outerWords.map((word) => Array.from(word)[0].toUpperCase());
  // Without a zero-width non-joiner, two Arabic letters would join into a word.
  return initials.join(/[\u0600-\u06ff]/.test(initials[0] ?? '') ? '\u200c' : '');
}

/** Returns a background colour that is the same for `userId` on every device. */
export function getAvatarColor(userId) {
  const hash = Array.from(userId ?? '').reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 9973,
    0,
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}
