/** Returns whether the radio has an organisation and its user is on duty, connected or not. */
export function isOnDuty(radio) {
  const snapshot = radio.getSnapshot();
  return snapshot.connection !== 'idle' && snapshot.isOnDuty;
}
