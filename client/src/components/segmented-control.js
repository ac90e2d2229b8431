import { View } from 'react-native';

import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

/** A choice of one among a few `options` ({value, label}). It belongs on a card. */
export function SegmentedControl({ options, value, onChange, label }) {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-[14px] bg-page">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-[44px] flex-1 rounded-[14px] p-1"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] px-2 ${isSelected ? 'bg-card' : 'bg-page'}`}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                variant="label"
                tone={isSelected ? 'default' : 'muted'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
