import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { useBottomInset } from '~/hooks/use-bottom-inset';

/** A recycling list of ListRows that fills a `<Screen scroll={false}>` and ends clear of the floating bars. */
export function RowList({ renderRow, ...props }) {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      renderItem={({ item }) => <View className="pb-1.5">{renderRow(item)}</View>}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
