import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '~/api/error-message';
import { createInviteCodeRule } from '~/api/field-rules';
import { useInvitePreview } from '~/api/invites';
import { useJoinOrganisation } from '~/api/organisations';
import { ConfirmDialog } from '~/components/confirm-dialog';
import { FormInput } from '~/components/form-input';
import { useApiForm } from '~/hooks/use-api-form';

/** Redeems an invite. The `linkCode` of an invite link is filled in, but joining still needs a tap. */
export function JoinDialog({ linkCode, onJoined, onClose }) {
  const { t } = useTranslation();
  const joinOrganisation = useJoinOrganisation();
  const { data: preview, error: previewError } = useInvitePreview(linkCode);
  const form = useApiForm({
    rules: { code: createInviteCodeRule(t) },
    defaultValues: { code: linkCode ?? '' },
    fieldByErrorCode: { invite_invalid: 'code' },
    onSubmit: (values) => joinOrganisation.mutateAsync(values).then(onJoined),
  });
  return (
    <ConfirmDialog
      isOpen
      title={
        preview
          ? t('organisations.join.invitedTitle', { name: preview.organisationName })
          : t('organisations.join.title')
      }
      message={preview ? t('organisations.join.invitedMessage') : t('organisations.join.message')}
      confirmLabel={t('organisations.join.submit')}
      isLoading={form.isSubmitting}
      error={
        form.formError ??
        (previewError && !form.isDirty && !form.isSubmitted ? getErrorMessage(previewError, t) : null)
      }
      onConfirm={form.submit}
      onClose={onClose}
    >
      <FormInput
        control={form.control}
        name="code"
        label={t('organisations.join.label')}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        className="font-bold tracking-[2px]"
      />
    </ConfirmDialog>
  );
}
