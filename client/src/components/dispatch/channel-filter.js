import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { Icon } from '~/components/icon';
import { OptionPicker } from '~/components/option-picker';
import { Text } from '~/components/text';
import { Touchable } from '~/components/touchable';
import { FLOATING_SHADOW } from '~/constants/theme';

/** Chooses the `channel` whose members the dashboard shows. `onChange(null)` shows everyone. */
export const ChannelFilter = memo(function ChannelFilter({ channel, onChange }) {
  const { t } = useTranslation();
  const { data: channels = [] } = useChannels(useOrganisation().id);
  const [isOpen, setIsOpen] = useState(false);
  const label = channel?.name ?? t('dispatch.filter.all');
  const options = [
    { value: null, label: t('dispatch.filter.all'), icon: 'users' },
    ...channels.map(({ id, name, isPrivate }) => ({
      value: id,
      label: name,
      icon: isPrivate ? 'lock' : 'radio',
    })),
  ];

  return (
    <>
      <Touchable
        aria-label={t('dispatch.filter.label', { channel: label })}
        onPress={() => setIsOpen(true)}
        className="h-11 shrink flex-row items-center gap-1.5 rounded-2xl bg-bar px-3"
        style={FLOATING_SHADOW}
      >
        <Icon name="filter" size={16} tone={channel ? 'accent' : 'default'} />
        <Text
          variant="label"
          tone={channel ? 'accent' : 'default'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="shrink"
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <OptionPicker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('dispatch.filter.title')}
        options={options}
        value={channel?.id ?? null}
        onChange={onChange}
      />
    </>
  );
});
