import { cloneElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/icon';
import { LockedFeatureDialog } from '~/components/locked-feature-dialog';

/** While `isLocked`, marks its one pressable child with a lock and makes its press open an explanation. */
export function LockedFeature({ isLocked, title, description, className = '', children }) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (!isLocked) return children;

  return (
    <View className={className}>
      {cloneElement(children, {
        onPress: () => setIsDialogOpen(true),
        'aria-label': t('ui.locked.label', { feature: title }),
      })}
      <View className="pointer-events-none absolute -end-1 -top-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-page bg-slate">
        <Icon name="lock" size={10} tone="onFill" />
      </View>
      <LockedFeatureDialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title={title}
        description={description}
      />
    </View>
  );
}
