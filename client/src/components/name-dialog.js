import { useTranslation } from 'react-i18next';

import { createNameRule } from '~/api/field-rules';
import { ConfirmDialog } from '~/components/confirm-dialog';
import { FormInput } from '~/components/form-input';
import { useApiForm } from '~/hooks/use-api-form';

/** Asks for one name within `limits`, and closes once `onSave({name})` has resolved. */
export function NameDialog({ label, placeholder, initialName = '', limits, onSave, onClose, ...props }) {
  const { t } = useTranslation();
  const form = useApiForm({
    rules: { name: createNameRule(t, limits) },
    defaultValues: { name: initialName },
    onSubmit: (values) => onSave(values).then(onClose),
  });
  return (
    <ConfirmDialog
      isOpen
      onClose={onClose}
      onConfirm={form.submit}
      isLoading={form.isSubmitting}
      error={form.formError}
      {...props}
    >
      <FormInput
        control={form.control}
        name="name"
        label={label}
        placeholder={placeholder}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </ConfirmDialog>
  );
}
