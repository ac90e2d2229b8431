import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOrganisation } from '~/api/organisations';
import { Icon } from '~/components/icon';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';

/** The selected organisation's name under a title. Negative margins give it a 44-point target. */
export function OrganisationSwitcher() {
  const { t } = useTranslation();
  const { name } = useOrganisation();
  return (
    <Touchable
      aria-label={t('organisations.switch', { name })}
      onPress={() => router.push('/organisations')}
      className="-mb-1.5 -mt-5 min-h-[44px] max-w-full flex-row items-center gap-1 self-start rounded-lg pb-1.5 pt-5"
    >
      <Text maxFontSizeMultiplier={1.4} variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" size={16} tone="muted" />
    </Touchable>
  );
}
