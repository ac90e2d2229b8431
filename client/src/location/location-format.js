import { MINUTE_MS } from '~/constants/time';
import { getFormatLocale } from '~/utils/format-time';
import { getCompassPoint } from '~/utils/geo';
import { joinDetails } from '~/utils/join-details';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
/** Regions whose road signs use miles. */
const MILE_REGIONS = new Set(['US', 'GB', 'LR', 'MM', 'PR', 'GU', 'VI', 'AS', 'MP']);

/** Returns whether an expo-localization locale uses miles. Browsers report no `measurementSystem`. */
export function usesImperialUnits({ measurementSystem, regionCode }) {
  return measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.has(regionCode);
}

/** Returns the functions that turn distances, speeds, ages and member entries into the user's words. */
export function createLocationFormat({ t, language, isImperial }) {
  const locale = getFormatLocale(language);
  // Constructing an Intl.NumberFormat is slow on Hermes, so each is built once.
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const formatLongValue = (value) => (value < 10 ? decimalFormat : integerFormat).format(value);
  const formatShortValue = (value) => integerFormat.format(value < 100 ? value : Math.round(value / 10) * 10);

  function formatDistance(distanceM) {
    if (isImperial) {
      return distanceM < METRES_PER_MILE / 10
        ? t('map.unit.feet', { value: formatShortValue(distanceM / METRES_PER_FOOT) })
        : t('map.unit.miles', { value: formatLongValue(distanceM / METRES_PER_MILE) });
    }
    return distanceM < 995
      ? t('map.unit.metres', { value: formatShortValue(distanceM) })
      : t('map.unit.kilometres', { value: formatLongValue(distanceM / 1000) });
  }

  function formatSpeed(speedMps) {
    const metresPerHour = speedMps * 3600;
    return isImperial
      ? t('map.unit.milesPerHour', { value: integerFormat.format(metresPerHour / METRES_PER_MILE) })
      : t('map.unit.kilometresPerHour', { value: integerFormat.format(metresPerHour / 1000) });
  }

  function formatAccuracy(accuracyM) {
    return accuracyM === null ? null : t('map.unit.accuracy', { distance: formatDistance(accuracyM) });
  }

  function formatBattery(batteryLevel) {
    return t('map.unit.percent', { value: integerFormat.format(batteryLevel * 100) });
  }

  function formatDirection(bearingDeg) {
    return {
      n: t('map.direction.n'),
      ne: t('map.direction.ne'),
      e: t('map.direction.e'),
      se: t('map.direction.se'),
      s: t('map.direction.s'),
      sw: t('map.direction.sw'),
      w: t('map.direction.w'),
      nw: t('map.direction.nw'),
    }[getCompassPoint(bearingDeg)];
  }

  function formatAge(ageMs) {
    if (ageMs === 0) return t('map.age.justNow');
    return ageMs < MINUTE_MS
      ? t('map.age.secondsAgo', { value: ageMs / 1000 })
      : t('map.age.minutesAgo', { value: ageMs / MINUTE_MS });
  }

  function formatShortAge(ageMs) {
    if (ageMs === 0) return t('map.age.now');
    return ageMs < MINUTE_MS
      ? t('map.age.seconds', { value: ageMs / 1000 })
      : t('map.age.minutes', { value: ageMs / MINUTE_MS });
  }

  function formatMotion({ fix, isStopped }) {
    if (isStopped) return t('map.status.stopped');
    return fix.speedMps === null ? null : formatSpeed(fix.speedMps);
  }

  function formatStaleReason({ staleReason }) {
    return {
      sharingOff: t('map.status.sharingOff'),
      lowBattery: t('map.status.lowBattery'),
      offline: t('map.status.offline'),
    }[staleReason];
  }

  /** Returns the second line of a marker, such as "12 s · 42 km/h". */
  function formatMarkerStatus(entry) {
    const age = formatShortAge(entry.ageMs);
    if (entry.isSos) return joinDetails(t('map.status.sos'), age);
    if (entry.isStale) return joinDetails(formatAge(entry.ageMs), formatStaleReason(entry));
    if (entry.isSharingOff) return t('map.status.sharingOff');
    return joinDetails(
      entry.isSpeaking ? t('map.status.talking') : age,
      entry.isLowAccuracy ? formatAccuracy(entry.fix.accuracyM) : formatMotion(entry),
    );
  }

  /** Returns the status of a list row, such as "Stale · 6 min ago · Offline". */
  function formatRowStatus(entry) {
    if (!entry.fix) return t('map.status.noPosition');
    const age = formatAge(entry.ageMs);
    if (entry.isSos) return joinDetails(t('map.status.sos'), age);
    if (entry.isStale) return joinDetails(t('map.status.stale'), age, formatStaleReason(entry));
    if (entry.isSharingOff) return joinDetails(t('map.status.sharingOff'), age);
    return joinDetails(
      formatMotion(entry) ?? t('map.status.sharing'),
      age,
      entry.isLowAccuracy && t('map.status.lowAccuracy'),
    );
  }

  return {
    formatAccuracy,
    formatAge,
    formatBattery,
    formatDirection,
    formatDistance,
    formatMarkerStatus,
    formatMotion,
    formatRowStatus,
    formatSpeed,
  };
}
