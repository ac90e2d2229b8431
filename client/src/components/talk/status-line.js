import { View } from 'react-native';

import { Text } from '~/components/text';

/** The layout of the talk status: a picture, a title with a detail line, and an optional end item. */
export function StatusLine({ leading, title, detail, detailTone = 'muted', trailing }) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text maxFontSizeMultiplier={1.4} variant="title" numberOfLines={trailing ? 1 : 2}>
          {title}
        </Text>
        <Text
          maxFontSizeMultiplier={1.4}
          variant="caption"
          tone={detailTone}
          numberOfLines={3}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
