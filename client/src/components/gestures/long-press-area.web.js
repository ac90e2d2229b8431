import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { PRIMARY_BUTTON } from '~/constants/dom';
import { LONG_PRESS_MAX_DRIFT } from '~/constants/gestures';

/** Calls `onBegin` at a press on its one child, `onComplete` after `durationMs`, and `onEnd` in any case. */
export function LongPressArea({ durationMs, onBegin, onComplete, onEnd, children }) {
  const [origin, setOrigin] = useState(null);
  const completePress = useEffectEvent(onComplete);

  useEffect(() => {
    if (origin === null) return undefined;
    const timerId = setTimeout(() => completePress(), durationMs);
    return () => clearTimeout(timerId);
  }, [origin, durationMs]);

  function beginPress(event) {
    if (origin !== null || event.button !== PRIMARY_BUTTON) return;
    // With capture, the end arrives even when the pointer has left the child or the window.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOrigin({ x: event.clientX, y: event.clientY });
    onBegin();
  }

  function endPress() {
    if (origin === null) return;
    setOrigin(null);
    onEnd();
  }

  function checkDrift({ clientX, clientY }) {
    if (origin && Math.hypot(clientX - origin.x, clientY - origin.y) > LONG_PRESS_MAX_DRIFT) endPress();
  }

  return (
    <View
      style={{ touchAction: 'none' }}
      onPointerDown={beginPress}
      onPointerMove={checkDrift}
      onPointerUp={endPress}
      onPointerCancel={endPress}
    >
      {children}
    </View>
  );
}
