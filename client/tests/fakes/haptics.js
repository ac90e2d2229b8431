/** Haptics that record each kind in `played`. */
export function createFakeHaptics() {
  const played = [];
  return { play: (kind) => void played.push(kind), played };
}
