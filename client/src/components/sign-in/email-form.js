import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRequestSignInCode } from '~/api/auth';
import { createEmailRule } from '~/api/field-rules';
import { Button } from '~/components/button';
import { FormError } from '~/components/form-error';
import { FormInput } from '~/components/form-input';
import { useApiForm } from '~/hooks/use-api-form';

/** Requests a sign-in code, then calls `onCodeSent(email)`. */
export function EmailForm({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const form = useApiForm({
    rules: { email: createEmailRule(t) },
    defaultValues: { email: initialEmail },
    onSubmit: ({ email }) => requestCode.mutateAsync(email).then(() => onCodeSent(email)),
  });
  return (
    <View className="gap-3">
      <FormInput
        control={form.control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button label={t('signIn.email.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
    </View>
  );
}
