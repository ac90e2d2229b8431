import { TEXT_FIELD_SELECTOR } from '~/constants/dom';

/** Reports keyboard keys, which include USB foot pedals and desk microphones' buttons. */
export function createHardwareKeys() {
  return {
    kind: 'keyboard',
    subscribe(listener) {
      const pressedKeys = new Map();

      function handleKeyDown({ keyCode, code, target }) {
        if (target.closest?.(TEXT_FIELD_SELECTOR)) return;
        pressedKeys.set(keyCode, code);
        listener({ keyCode, keyName: code, isDown: true });
      }
      function handleKeyUp({ keyCode, code }) {
        if (pressedKeys.delete(keyCode)) listener({ keyCode, keyName: code, isDown: false });
      }
      // An unfocused window receives no key-up.
      const handleBlur = () => pressedKeys.forEach((code, keyCode) => handleKeyUp({ keyCode, code }));

      const controller = new AbortController();
      const options = { capture: true, signal: controller.signal };
      window.addEventListener('keydown', handleKeyDown, options);
      window.addEventListener('keyup', handleKeyUp, options);
      window.addEventListener('blur', handleBlur, { signal: controller.signal });
      return () => controller.abort();
    },
    // A browser has no background key sources.
    setSources() {},
  };
}
