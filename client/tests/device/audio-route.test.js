import { selectRoute } from '~/device/audio-route';

test.each([
  ['speaker', [], 'speaker'],
  ['speaker', ['bluetooth'], 'speaker'],
  ['speaker', ['wired'], 'wired'],
  ['earpiece', ['bluetooth'], 'earpiece'],
  ['bluetooth', [], 'speaker'],
  ['bluetooth', ['wired'], 'wired'],
  ['bluetooth', ['bluetooth', 'wired'], 'bluetooth'],
])('the setting %s with the headsets %j selects %s', (preferredRoute, headsets, expected) => {
  expect(selectRoute(preferredRoute, headsets)).toBe(expected);
});
