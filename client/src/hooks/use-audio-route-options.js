import { useTranslation } from 'react-i18next';

import { useAudioRoute } from '~/hooks/use-audio-route';

/** Returns the choices for the `audioRoute` setting, and the route in use (null in a browser). */
export function useAudioRouteOptions() {
  const { t } = useTranslation();
  const { route, headsets } = useAudioRoute();
  const options = [
    { value: 'speaker', icon: 'volume-2', label: t('settings.audioRoute.speaker') },
    { value: 'earpiece', icon: 'phone', label: t('settings.audioRoute.earpiece') },
    {
      value: 'bluetooth',
      icon: 'bluetooth',
      label: t('settings.audioRoute.bluetooth'),
      description: headsets.includes('bluetooth')
        ? t('settings.audioRoute.connected')
        : t('settings.audioRoute.notConnected'),
    },
  ];
  // A wired headset takes over when it is plugged in, so it is not a choice.
  const wiredRoute = { value: 'wired', icon: 'headphones', label: t('settings.audioRoute.wired') };

  return { options, activeRoute: [...options, wiredRoute].find(({ value }) => value === route) ?? null };
}
