import { Trans } from 'react-i18next';
import { Platform } from 'react-native';

import { Text } from '~/components/text';
import { useSettings } from '~/hooks/use-settings';

/** Tells a desktop user that the space bar is the PTT key, and on which channel if `channelName` is given. */
export function SpaceBarHint({ channelName }) {
  const { talkMode } = useSettings();
  if (Platform.OS !== 'web') return null;

  const components = {
    kbd: <Text variant="caption" className="mx-0.5 rounded-md bg-tint px-2 py-1 font-semibold" />,
    channel: (
      <Text variant="caption" tone="muted">
        {channelName}
      </Text>
    ),
  };
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {talkMode === 'toggle' ? (
        <Trans i18nKey="talk.spaceBar.toggle" components={components} />
      ) : (
        <Trans
          i18nKey={channelName ? 'talk.spaceBar.holdOn' : 'talk.spaceBar.hold'}
          components={components}
        />
      )}
    </Text>
  );
}
