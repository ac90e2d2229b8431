import { useTranslation } from 'react-i18next';

import { createCallsignRule, createNameRule } from '~/api/field-rules';
import constraints from '~/api/generated/constraints.json';
import { useUpdateProfile } from '~/api/me';
import { Button } from '~/components/button';
import { DiscardGuard } from '~/components/discard-guard';
import { FormError } from '~/components/form-error';
import { FormInput } from '~/components/form-input';
import { useApiForm } from '~/hooks/use-api-form';

/** Edits the name and callsign of `user`. */
export function ProfileForm({ user, submitLabel, onSaved }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useApiForm({
    rules: {
      displayName: createNameRule(t, constraints.ProfileUpdate.displayName),
      callsign: createCallsignRule(t),
    },
    defaultValues: { displayName: user.displayName ?? '', callsign: user.callsign ?? '' },
    onSubmit: (profile) => updateProfile.mutateAsync(profile).then(onSaved),
  });
  return (
    <>
      <FormInput
        control={form.control}
        name="displayName"
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormInput
        control={form.control}
        name="callsign"
        label={t('account.profile.callsign')}
        hint={t('account.profile.callsignHint', { count: constraints.ProfileUpdate.callsign.maxLength })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} className="mt-2" />
      {user.displayName === null ? null : <DiscardGuard form={form} />}
    </>
  );
}
