/** The server's verdicts. Any other failure, such as a proxy's or a captive portal's page, is retried. */
export const REFUSAL_CODES = new Set([
  'forbidden',
  'not_a_member',
  'premium_required',
  'sos_id_conflict',
  'sos_not_found',
  'validation_failed',
]);

const formatTime = (timeMs) => new Date(timeMs).toISOString();

function getPositionFields(fix) {
  return (
    fix && { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, locatedAt: formatTime(fix.recordedAtMs) }
  );
}

/** Returns true when the server lacks something that `entry` holds. */
export function hasPendingChange({ alert, isCancelPending, pendingFix, pendingNote }) {
  return !alert || isCancelPending || pendingFix !== null || pendingNote !== null;
}

/**
 * Sends the next request for `entry`, or reads its alert when nothing is pending. Resolves to the server's
 * `alert`, and to `sentFields`, the fields of `entry` that the request carried.
 */
export async function sendEntryRequest(api, entry, nowMs) {
  const { id, orgId, pendingFix, pendingNote } = entry;
  const body = { ...getPositionFields(pendingFix), sentAt: formatTime(nowMs) };
  const toResult = (sentFields, { data }) => {
    if (data?.id !== id) throw new Error(`the response must be alert ${id}, got ${data?.id}`);
    return { alert: data, sentFields };
  };

  if (entry.isCancelPending) return toResult([], await api.post(`/orgs/${orgId}/sos-alerts/${id}/cancel`));
  if (!entry.alert) {
    // The note follows in its own request, so that nothing in it can get the alert refused.
    const fields = { id, channelKey: entry.channelKey, createdAt: formatTime(entry.createdAtMs) };
    const response = await api.post(`/orgs/${orgId}/sos-alerts`, { ...body, ...fields });
    // A retry gets the stored alert back unchanged, without this request's position.
    return toResult(response.data?.lat === pendingFix?.lat ? ['pendingFix'] : [], response);
  }
  if (hasPendingChange(entry)) {
    const response = await api.patch(`/orgs/${orgId}/sos-alerts/${id}`, { ...body, note: pendingNote });
    return toResult(['pendingFix', 'pendingNote'], response);
  }
  return toResult([], await api.get(`/orgs/${orgId}/sos-alerts/${id}`));
}
