import { createEmitter } from '~/utils/emitter';

/** A microphone that delivers what the test passes to `emitSamples`, while it is capturing. */
export function createFakeMicrophone({
  permission: initialPermission = 'granted',
  promptAnswer = 'granted',
} = {}) {
  const permissionChanges = createEmitter();
  let permission = initialPermission;
  let onSamples = null;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    onPermissionChange: permissionChanges.subscribe,
    async start(listener) {
      if (onSamples) throw new Error('start was called while capture was running');
      onSamples = listener;
    },
    async stop() {
      onSamples = null;
    },

    isCapturing: () => onSamples !== null,
    /** The default is one audible 20 ms frame. */
    emitSamples: (samples = new Float32Array(320).fill(0.5)) => onSamples?.(samples),
    setPermission(value) {
      permission = value;
      permissionChanges.emit(value);
    },
  };
}
