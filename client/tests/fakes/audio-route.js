import { createEmitter } from '~/utils/emitter';

/** A phone whose headsets the test changes with `setHeadsets`. `routes` lists every route that was set. */
export function createFakeAudioRoute() {
  const changes = createEmitter();
  const routes = [];
  let headsets = [];
  return {
    isSupported: true,
    getHeadsets: async () => headsets,
    setRoute: async (route) => void routes.push(route),
    onChange: changes.subscribe,
    routes,
    setHeadsets(value) {
      headsets = value;
      changes.emit();
    },
  };
}
