import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPicker } from '~/components/option-picker';
import { SettingsRow } from '~/components/settings-row';
import { useRoleLabels } from '~/hooks/use-role-labels';

/** Shows `role`. With `onChange`, a press offers the roles that can be granted. */
export function RoleRow({ role, onChange }) {
  const { t } = useTranslation();
  const roleLabels = useRoleLabels();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = [
    { value: 'member', icon: 'user', label: roleLabels.member, description: t('admin.role.memberHint') },
    {
      value: 'supervisor',
      icon: 'shield',
      label: roleLabels.supervisor,
      description: t('admin.role.supervisorHint'),
    },
  ];
  return (
    <>
      <SettingsRow
        icon="shield"
        label={t('admin.role.title')}
        value={roleLabels[role]}
        onPress={onChange && (() => setIsPickerOpen(true))}
      />
      <OptionPicker
        isOpen={isPickerOpen}
        title={t('admin.role.title')}
        options={options}
        value={role}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
