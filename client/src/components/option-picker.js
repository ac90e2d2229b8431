import { View } from 'react-native';

import { BottomSheet } from '~/components/bottom-sheet';
import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

/** A sheet of `options` ({value, label, description, icon, disabled}). Choosing one closes it. */
export function OptionPicker({ isOpen, onClose, title, options, value, onChange }) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title} className="gap-1">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              disabled={option.disabled}
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
              className={`min-h-[56px] flex-row items-center gap-3 rounded-2xl px-3 py-2 ${isSelected ? 'bg-tint' : 'bg-card'}`}
            >
              {option.icon ? <Icon name={option.icon} tone={isSelected ? 'accent' : 'muted'} /> : null}
              <View className="flex-1">
                <Text className="font-medium">{option.label}</Text>
                {option.description ? (
                  <Text variant="caption" tone="muted">
                    {option.description}
                  </Text>
                ) : null}
              </View>
              <View className="w-5">{isSelected ? <Icon name="check" tone="accent" /> : null}</View>
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}
