import { createEmitter } from '~/utils/emitter';

/** Keys that the test operates with `emitKey`. `sources` is the last value of `setSources`. */
export function createFakeHardwareKeys(kind = 'android') {
  const keyEvents = createEmitter();
  const fake = {
    kind,
    subscribe: keyEvents.subscribe,
    setSources(sources) {
      fake.sources = sources;
    },
    sources: null,
    emitKey: keyEvents.emit,
  };
  return fake;
}
