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

function buildAlert(userId, { ageMs = 0, ...fields } = {}) {
  return { userId, lat: 1, lng: 2, createdAt: new Date(NOW_MS - ageMs).toISOString(), ...fields };
}

function getEntries(entries, options) {
  const defaults = { alerts: [], speakingKeysByUserId: new Map(), nowMs: NOW_MS };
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
    buildEntry('sos'),
  ];

  const result = getEntries(entries, { alerts: [buildAlert('sos')] });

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
    buildEntry('sos', { presence: { channelKey: 'north' } }),
  ];

  const result = getEntries(entries, { channelId: 'yard', alerts: [buildAlert('sos')] });

  expect(getUserIds(result)).toEqual(['sos', 'inside']);
});

test.each([MINUTE_MS, 45 * MINUTE_MS])("an alert's position shows after %d ms without sharing", (ageMs) => {
  const [entry] = getEntries([buildEntry('ann', { hasFix: false })], {
    alerts: [buildAlert('ann', { ageMs })],
  });

  expect(entry).toMatchObject({ isSos: true, ageMs, fix: { lat: 1, lng: 2 } });
});

test("an alert's position replaces an older fix", () => {
  const [entry] = getEntries([buildEntry('ann', { ageMs: 10 * MINUTE_MS, isSharing: false })], {
    alerts: [buildAlert('ann')],
  });

  expect(entry).toMatchObject({ ageMs: 0, fix: { lat: 1, lng: 2 } });
});
