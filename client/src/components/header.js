import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '~/components/icon-button';
import { Text } from '~/components/text';
import { navigateBack } from '~/utils/navigate-back';

/** A screen's title with end actions (`children`). `backHref` is the Back target when there is no history. */
export function Header({ title, subtitle, size = 'regular', backHref, onBack, children }) {
  const { t } = useTranslation();
  const hasBackButton = Boolean(backHref || onBack);

  return (
    <View className="min-h-[64px] flex-row items-center gap-2 py-2">
      {hasBackButton ? (
        <View className="-me-2 -ms-1.5">
          <IconButton
            icon="chevron-left"
            iconSize={26}
            variant="plain"
            label={t('ui.back')}
            onPress={onBack ?? (() => navigateBack(backHref))}
          />
        </View>
      ) : null}
      <View className={`flex-1 ${hasBackButton ? '' : 'ps-1'}`}>
        <Text
          maxFontSizeMultiplier={size === 'large' ? 1.25 : 1.4}
          variant={size === 'large' ? 'display' : 'title'}
          role="heading"
          aria-level={1}
          numberOfLines={1}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text maxFontSizeMultiplier={1.4} variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}
