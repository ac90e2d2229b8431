/** Phones have no browser tab. */
export function TabTitle() {
  return null;
}
