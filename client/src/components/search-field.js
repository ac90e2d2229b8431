import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '~/components/icon';
import { IconButton } from '~/components/icon-button';
import { useTheme } from '~/contexts/theme-context';
import { useStartAlignment } from '~/hooks/use-start-alignment';

/** A filter field with a clear button. `surface` is its own background: 'page' when it is inside a card. */
export function SearchField({ value, onChangeText, placeholder, surface = 'card', onFocus }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const alignment = useStartAlignment('', { isTextField: true });

  return (
    <View
      className={`min-h-[48px] flex-row items-center gap-2 rounded-2xl border-[1.5px] ps-3 ${surface === 'page' ? 'bg-page' : 'bg-card'} ${isFocused ? 'border-accent' : 'border-transparent'}`}
    >
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={`min-h-[44px] min-w-0 flex-1 text-[16px] text-default ${alignment}`}
      />
      {value ? (
        <IconButton
          icon="x"
          variant="plain"
          tone="muted"
          label={t('ui.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}
