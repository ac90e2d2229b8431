import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { useTheme } from '~/contexts/theme-context';
import { useStartAlignment } from '~/hooks/use-start-alignment';

function getBorderClass({ error, isFocused }) {
  if (error) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-line';
}

/** A text field with its label above, and its error or hint below. */
export function Input({ label, error, hint, onFocus, onBlur, className = '', ...props }) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const alignment = useStartAlignment(className, { isTextField: true });

  return (
    <View className="gap-1.5">
      <Text variant="overline" tone="muted" className="px-1">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        className={`min-h-[50px] rounded-2xl border-[1.5px] bg-card px-4 py-3 text-[16px] text-default ${getBorderClass({ error, isFocused })} ${alignment} ${className}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="alert-circle" size={14} tone="danger" />
          <Text variant="caption" tone="danger" role="alert" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
