import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '~/components/option-picker';
import { TalkControl } from '~/components/talk/talk-control';
import { useAudioRouteOptions } from '~/hooks/use-audio-route-options';
import { useSetting } from '~/hooks/use-setting';

/** Shows where sound goes now, and opens the choice of output. A browser has no such choice. */
export function AudioRouteControl() {
  const { t } = useTranslation();
  const { options, activeRoute } = useAudioRouteOptions();
  const [preferredRoute, setPreferredRoute] = useSetting('audioRoute');
  const [isOpen, setIsOpen] = useState(false);
  if (!activeRoute) return null;

  return (
    <>
      <TalkControl
        icon={activeRoute.icon}
        label={activeRoute.label}
        aria-label={t('talk.control.audioRoute', { route: activeRoute.label })}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.audioRoute.label')}
        options={options}
        value={preferredRoute}
        onChange={setPreferredRoute}
      />
    </>
  );
}
