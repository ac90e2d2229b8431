import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/button';
import { Card } from '~/components/card';
import { Icon } from '~/components/icon';
import { IconTile } from '~/components/icon-tile';
import { Pulse } from '~/components/pulse';
import { Text } from '~/components/text';

const TONES = { untested: 'accent', running: 'accent', passed: 'receiving', failed: 'warning' };

/**
 * One item of the radio check.
 * @param {{status: 'untested' | 'running' | 'passed' | 'failed', actions?: {label: string, onPress: () => void}[]}} props
 */
export function CheckRow({ icon, title, message, status, actions = [] }) {
  const { t } = useTranslation();
  const result = {
    passed: { icon: 'check-circle', label: t('device.check.status.passed') },
    failed: { icon: 'alert-triangle', label: t('device.check.status.failed') },
  }[status];

  return (
    <Card className="min-h-[68px] flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1.5 px-2.5 py-2.5">
      <View className="grow basis-[180px] flex-row items-center gap-3">
        <Pulse isActive={status === 'running'}>
          <IconTile icon={icon} size={40} tone={TONES[status]} />
        </Pulse>
        <View className="flex-1" aria-live="polite">
          <View className="flex-row items-center gap-1.5">
            <Text className="shrink font-semibold">{title}</Text>
            {result ? (
              <View role="img" aria-label={result.label}>
                <Icon name={result.icon} size={15} tone={TONES[status]} />
              </View>
            ) : null}
          </View>
          <Text variant="caption" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {actions.length > 0 ? (
        <View className="flex-row gap-1.5">
          {actions.map(({ label, onPress }, index) => (
            <Button
              key={label}
              size="compact"
              variant={status === 'failed' && index === 0 ? 'primary' : 'secondary'}
              label={label}
              aria-label={t('device.check.actionLabel', { action: label, item: title })}
              onPress={onPress}
            />
          ))}
        </View>
      ) : null}
    </Card>
  );
}
