import { useEffect } from 'react';

import { TEXT_FIELD_SELECTOR } from '~/constants/dom';
import { useRuntime } from '~/contexts/runtime-context';

const CONTROL_SELECTOR = 'button, [role="switch"], [role="radio"], [role="tab"], [role="checkbox"]';

/** Makes the space bar a PTT key, and ends every hold when the window loses the user's input. */
export function useWindowTalkEvents() {
  const { radio } = useRuntime();

  useEffect(() => {
    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };
    let keyboardFocusedControl = null;
    let isSpaceHeld = false;

    // Chromium makes the focused element match :focus-visible at any key press, so it is read at focus time.
    function handleFocusIn({ target }) {
      const isOtherControl = target.matches(CONTROL_SELECTOR) && !target.matches('[data-ptt]');
      keyboardFocusedControl = isOtherControl && target.matches(':focus-visible') ? target : null;
    }

    function handleKeyDown(event) {
      if (event.code !== 'Space' || event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.target.matches(TEXT_FIELD_SELECTOR) || event.target === keyboardFocusedControl) return;
      event.preventDefault();
      event.stopPropagation();
      if (event.repeat) return;
      isSpaceHeld = true;
      radio.press('keyboard');
    }

    function handleKeyUp(event) {
      if (event.code !== 'Space' || !isSpaceHeld) return;
      event.preventDefault();
      isSpaceHeld = false;
      radio.release('keyboard');
    }

    function cancelHolds() {
      isSpaceHeld = false;
      radio.cancel('keyboard');
      radio.cancel('screen');
    }

    window.addEventListener('focusin', handleFocusIn, options);
    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('keyup', handleKeyUp, options);
    window.addEventListener('blur', cancelHolds, { signal: abortController.signal });
    document.addEventListener('visibilitychange', cancelHolds, options);

    return () => {
      abortController.abort();
      cancelHolds();
    };
  }, [radio]);
}
