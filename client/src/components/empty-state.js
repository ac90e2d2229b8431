import { View } from 'react-native';

import { Button } from '~/components/button';
import { HaloIcon } from '~/components/halo-icon';
import { Text } from '~/components/text';

/** Says why there is nothing to show, and offers one next step. */
export function EmptyState({ icon, title, hint, actionLabel, onAction }) {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-8">
      <HaloIcon name={icon} />
      <View className="max-w-[340px] gap-1.5">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        {hint ? (
          <Text variant="callout" tone="muted" className="text-center">
            {hint}
          </Text>
        ) : null}
      </View>
      {onAction ? <Button label={actionLabel} onPress={onAction} className="min-w-[180px]" /> : null}
    </View>
  );
}
