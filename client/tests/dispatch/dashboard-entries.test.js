import { getDashboardEntries, hasProblem } from '~/dispatch/dashboard-entries';
import { createMemberEntry } from '~/location/member-status';

import { buildMember } from '../helpers/fixtures';
import { buildLatestFix } from '../helpers/location-fixtures';

const NOW_MS = Date.UTC(2027, 0, 11, 9);
const MINUTE_MS = 60_000;

function buildEntry(userId, { ageMs = 0, presence, hasFix = true, ...fixFields } = {}) {
  const fix = hasFix ? buildLatestFix({ recordedAtMs: NOW_MS - ageMs, ...fixFields }) : null;
  return createMemberEntry(buildMember({ userId }), fix, NOW_MS, presence);
}

function getEntries(entries, options) {
  const defaults = { speakingKeysByUserId: new Map() };
  return getDashboardEntries(entries, { ...defaults, ...options });
}

const getUserIds = (entries) => entries.map(({ userId }) => userId);

test('problems come first, and members who do not share come last', () => {
  const entries = [
    buildEntry('offline', { hasFix: false }),
    buildEntry('online', { hasFix: false, presence: { isOnline: true } }),
    buildEntry('sharing'),
    buildEntry('lowBattery', { batteryLevel: 0.04 }),
    buildEntry('stale', { ageMs: 3 * MINUTE_MS }),
    buildEntry('sos', { presence: { isSos: true } }),
  ];

  const result = getEntries(entries);

  expect(getUserIds(result)).toEqual(['sos', 'stale', 'lowBattery', 'sharing', 'online', 'offline']);
});

test('an old fix is no problem when the member turned sharing off', () => {
  expect(hasProblem(buildEntry('ann', { ageMs: 3 * MINUTE_MS, isSharing: false }))).toBe(false);
});

test('speaking does not reorder the rows', () => {
  const speakingKeysByUserId = new Map([['ben', 'yard']]);

  const result = getEntries([buildEntry('ann'), buildEntry('ben')], { speakingKeysByUserId });

  expect(result).toMatchObject([{ userId: 'ann' }, { userId: 'ben', isSpeaking: true, speakingKey: 'yard' }]);
});

test('the channel filter keeps its members and every SOS', () => {
  const entries = [
    buildEntry('inside', { presence: { channelKey: 'yard' } }),
    buildEntry('outside', { presence: { channelKey: 'north' } }),
    buildEntry('sos', { presence: { channelKey: 'north', isSos: true } }),
  ];

  const result = getEntries(entries, { channelId: 'yard' });

  expect(getUserIds(result)).toEqual(['sos', 'inside']);
});
