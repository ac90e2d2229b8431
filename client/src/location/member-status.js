import { shallowEqual } from 'react-redux';

import {
  HIDDEN_AFTER_MS,
  LOW_ACCURACY_M,
  LOW_BATTERY_LEVEL,
  MAX_STOPPED_SPEED_MPS,
  STALE_AFTER_MS,
} from '~/constants/location';
import { MINUTE_MS } from '~/constants/time';

const JUST_NOW_MS = 10_000;

/**
 * @typedef {object} MemberEntry One member as markers, rows and sheets show them. It is flat, so that
 *   `shallowEqual` tells whether anything visible changed.
 * @property {string} userId
 * @property {object} member The organisation's member.
 * @property {object | null} fix The latest fix; null when there is none or it is hidden.
 * @property {boolean} isOnline
 * @property {string | null} channelKey The member's selected channel, when the user may see it.
 * @property {boolean} isSpeaking
 * @property {number | null} ageMs Rounded down to the precision that is displayed.
 * @property {boolean} isStale
 * @property {boolean} isSharingOff
 * @property {boolean} isLowAccuracy
 * @property {boolean} isLowBattery
 * @property {boolean} isStopped
 * @property {'sharingOff' | 'lowBattery' | 'offline' | null} staleReason
 * @property {boolean} isSos The member has an active alert, so their fix is never hidden.
 */

function roundAgeMs(ageMs) {
  if (ageMs < JUST_NOW_MS) return 0;
  const precisionMs = ageMs < MINUTE_MS ? 1000 : MINUTE_MS;
  return ageMs - (ageMs % precisionMs);
}

function getStaleReason({ isSharingOff, isLowBattery, isOnline }) {
  if (isSharingOff) return 'sharingOff';
  if (isLowBattery) return 'lowBattery';
  return isOnline === false ? 'offline' : null;
}

/**
 * Returns the status of `member` at `nowMs`. `latestFix.recordedAtMs` is on this device's clock.
 * @returns {MemberEntry}
 */
export function createMemberEntry(member, latestFix, nowMs, presence = {}) {
  const { isOnline = member.isOnline, channelKey = null, isSpeaking = false, isSos = false } = presence;
  const fix = latestFix && (isSos || nowMs - latestFix.recordedAtMs < HIDDEN_AFTER_MS) ? latestFix : null;
  const ageMs = fix && roundAgeMs(nowMs - fix.recordedAtMs);
  const isStale = ageMs >= STALE_AFTER_MS;
  const isSharingOff = !fix?.isSharing;
  const isLowBattery = (fix?.batteryLevel ?? 1) <= LOW_BATTERY_LEVEL;
  return {
    userId: member.userId,
    member,
    fix,
    isOnline,
    channelKey,
    isSpeaking,
    isSos,
    ageMs,
    isStale,
    isSharingOff,
    isLowBattery,
    isLowAccuracy: fix?.accuracyM > LOW_ACCURACY_M,
    isStopped: (fix?.speedMps ?? Infinity) <= MAX_STOPPED_SPEED_MPS,
    staleReason: isStale ? getStaleReason({ isSharingOff, isLowBattery, isOnline }) : null,
  };
}

/** Returns `fixes` with each of `updates` in place of its member's fix, unless that one is newer. */
export function mergeFixes(fixes, updates) {
  const fixesByUserId = new Map(fixes.map((fix) => [fix.userId, fix]));
  for (const update of updates) {
    const current = fixesByUserId.get(update.userId);
    if (!current || Date.parse(update.recordedAt) >= Date.parse(current.recordedAt)) {
      fixesByUserId.set(update.userId, update);
    }
  }
  return [...fixesByUserId.values()];
}

/** Adds `recordedAtMs` on this device's clock, so that a wrong clock here does not distort ages. */
export function localiseFixes(fixes, { serverTime, nowMs }) {
  const serverTimeMs = Date.parse(serverTime);
  return fixes.map((fix) => ({
    ...fix,
    serverTimeMs,
    recordedAtMs: nowMs - (serverTimeMs - Date.parse(fix.recordedAt)),
  }));
}

/** The `memo` comparison of a component with an `entry` prop, which is a new object on every update. */
export function areEntryPropsEqual({ entry: previousEntry, ...previous }, { entry: nextEntry, ...next }) {
  return shallowEqual(previousEntry, nextEntry) && shallowEqual(previous, next);
}
