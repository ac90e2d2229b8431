import { ScrollView } from 'react-native';

import { Button } from '~/components/button';
import { Text } from '~/components/text';

/** An empty or error state that fits the talk screen's small panel. */
export function PanelMessage({ title, hint, actionLabel, onAction }) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center px-6 py-1.5">
      <Text variant="label" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      {onAction ? <Button variant="ghost" size="compact" label={actionLabel} onPress={onAction} /> : null}
    </ScrollView>
  );
}
