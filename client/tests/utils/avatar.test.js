import { getInitials } from '~/utils/avatar';

test.each([
  ['Luis Bravo', 'LB'],
  ['  maya  de la Cruz ', 'MC'],
  ['Jo', 'J'],
  ['ليلى حداد', 'ل\u200cح'],
  ['𠮷田 太郎', '𠮷太'],
  [null, ''],
])('the initials of %p are %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
