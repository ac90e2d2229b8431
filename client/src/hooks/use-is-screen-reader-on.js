import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns whether VoiceOver or TalkBack is running. */
export function useIsScreenReaderOn() {
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => subscription.remove();
  }, []);

  return isOn;
}
