import { View } from 'react-native';

import { Text } from '~/components/text';

const MAX_SHOWN_COUNT = 9;

/** A count at the top end of a tab's icon. */
export function TabBadge({ count }) {
  return (
    <View className="absolute -top-1.5 start-3.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-warning-fill px-1">
      <Text variant="small" tone="onWarning" allowFontScaling={false} className="font-bold">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
