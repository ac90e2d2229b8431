import { startAudioRoute } from './audio-route';
import { startBleButton } from './ble-button';
import { startMicrophoneSelection } from './microphone-selection';
import { startPttKey } from './ptt-key';
import { startPushRegistration } from './push-registration';
import { startTalkService } from './talk-service';

function nameNotificationKinds({ adapters, i18n }) {
  adapters.notifications.setKindNames({
    call: i18n.t('device.notificationKinds.call'),
    alarm: i18n.t('device.notificationKinds.alarm'),
    notice: i18n.t('device.notificationKinds.notice'),
  });
}

/** Connects the radio to the device: background service, push, audio route, hardware key and Bluetooth button. */
export function startDevice(runtime) {
  nameNotificationKinds(runtime);
  runtime.i18n.on('languageChanged', () => nameNotificationKinds(runtime));
  startMicrophoneSelection(runtime);
  startTalkService(runtime);
  startPushRegistration(runtime);
  return {
    audioRoute: startAudioRoute(runtime),
    pttKey: startPttKey(runtime),
    bleButton: startBleButton(runtime),
  };
}
