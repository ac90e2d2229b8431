import { useTranslation } from 'react-i18next';

import { useChangeServer } from '~/api/auth';
import { createServerUrlRule } from '~/api/field-rules';
import { ConfirmDialog } from '~/components/confirm-dialog';
import { FormInput } from '~/components/form-input';
import { useRuntime } from '~/contexts/runtime-context';
import { useApiForm } from '~/hooks/use-api-form';

/** Changes the server's address. It is offered only while signed out, so no token reaches another server. */
export function ServerDialog({ onClose }) {
  const { t } = useTranslation();
  const { adapters, getServerUrl } = useRuntime();
  const changeServer = useChangeServer();
  const form = useApiForm({
    rules: { serverUrl: createServerUrlRule(t, adapters.serverPolicy) },
    defaultValues: { serverUrl: getServerUrl() ?? '' },
    fieldByErrorCode: { server_not_found: 'serverUrl' },
    onSubmit: ({ serverUrl }) => changeServer.mutateAsync(serverUrl).then(onClose),
  });
  return (
    <ConfirmDialog
      isOpen
      title={t('signIn.server.title')}
      message={t('signIn.server.message')}
      confirmLabel={t('signIn.server.submit')}
      isLoading={form.isSubmitting}
      error={form.formError}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormInput
        control={form.control}
        name="serverUrl"
        label={t('signIn.server.label')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </ConfirmDialog>
  );
}
