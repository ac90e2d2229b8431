import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { usePttView } from '~/components/talk/use-ptt-view';
import { Text } from '~/components/text';

// While the microphone is open, a screen reader's voice would be transmitted. The tones mark those states.
const SILENT_STATES = ['idle', 'requesting', 'transmitting', 'endingSoon', 'connecting', 'noChannel'];

/** Tells a screen reader who is talking and why a press failed, on every screen. */
export function TalkAnnouncer() {
  const view = usePttView();
  const message = SILENT_STATES.includes(view.state) ? '' : view.summary;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  // react-native-web's announceForAccessibility does nothing, so the browser gets a live region.
  if (Platform.OS !== 'web') return null;
  return (
    <Text role="status" className="sr-only">
      {message}
    </Text>
  );
}
