import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { IconButton } from '~/components/icon-button';
import { LevelBars } from '~/components/talk/level-bars';
import { PttDisc } from '~/components/talk/ptt-disc';
import { PttSurface } from '~/components/talk/ptt-surface';
import { usePttView } from '~/components/talk/use-ptt-view';
import { useReplayControl } from '~/components/talk/use-replay-control';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { FLOATING_SHADOW } from '~/constants/theme';
import { useOpenChannel } from '~/hooks/use-open-channel';

/** Keeps `target`, from `useTalkTarget`, one press away on every tab. */
export function TalkBar({ target }) {
  const { t } = useTranslation();
  const view = usePttView(target.id);
  const replayControl = useReplayControl(target.id);
  const openChannel = useOpenChannel();
  const isReceiving = Boolean(view.speaker) && !view.isRefusal;
  const activeTone = isReceiving ? 'receiving' : view.tone;
  const summary = target.isDirect && view.state === 'idle' ? t('direct.session.private') : view.summary;

  return (
    <View
      testID="talk-bar"
      className="flex-row items-center gap-1.5 rounded-[28px] bg-bar pe-[7px]"
      style={FLOATING_SHADOW}
    >
      <Touchable
        aria-label={t('talk.bar.label', { channel: target.name, status: summary })}
        onPress={() =>
          target.isDirect ? router.navigate(`/direct-sessions/${target.id}`) : openChannel(target.id)
        }
        className="min-h-[68px] flex-1 justify-center rounded-[28px] py-2 ps-4"
      >
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {target.name}
        </Text>
        <View className="flex-row items-center gap-2">
          {isReceiving || view.isTransmitting ? <LevelBars tone={activeTone} /> : null}
          <Text
            variant="caption"
            tone={view.state === 'idle' ? 'muted' : activeTone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {view.state === 'audioBlocked' ? view.label : summary}
          </Text>
        </View>
      </Touchable>
      <IconButton variant="plain" tone="muted" {...replayControl} />
      <PttSurface view={view} className="rounded-full">
        <PttDisc view={view} size={54}>
          <Icon name={view.icon} size={24} tone={view.contentTone} />
        </PttDisc>
      </PttSurface>
    </View>
  );
}
