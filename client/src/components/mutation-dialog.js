import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/error-message';
import { ConfirmDialog } from '~/components/confirm-dialog';

/** Asks before running `mutation` with `variables`. It closes on success and shows the error on failure. */
export function MutationDialog({ mutation, variables, onSuccess, onClose, ...props }) {
  const { t } = useTranslation();

  function closeDialog() {
    mutation.reset();
    onClose();
  }

  function handleSuccess() {
    onClose();
    onSuccess?.();
  }

  return (
    <ConfirmDialog
      isOpen
      onClose={closeDialog}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error, t)}
      {...props}
    />
  );
}
