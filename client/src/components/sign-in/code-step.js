import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useRequestSignInCode, useSignIn } from '~/api/auth';
import { createSignInCodeRule } from '~/api/field-rules';
import { Button } from '~/components/button';
import { FormError } from '~/components/form-error';
import { FormInput } from '~/components/form-input';
import { HaloIcon } from '~/components/halo-icon';
import { Header } from '~/components/header';
import { Screen } from '~/components/screen';
import { Text } from '~/components/text';
import { useAndroidBack } from '~/hooks/use-android-back';
import { useApiForm } from '~/hooks/use-api-form';
import { useErrorToast } from '~/hooks/use-error-toast';
import { showToast } from '~/redux/toasts-slice';

/** Takes the code that was sent to `email`. */
export function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showErrorToast = useErrorToast();
  const signIn = useSignIn('email');
  const requestCode = useRequestSignInCode();
  const form = useApiForm({
    rules: { code: createSignInCodeRule(t) },
    defaultValues: { code: '' },
    fieldByErrorCode: { sign_in_code_invalid: 'code', sign_in_code_expired: 'code' },
    onSubmit: ({ code }) => signIn.mutateAsync({ email, code }),
  });
  useAndroidBack(onBack);

  function confirmNewCode() {
    form.reset();
    dispatch(showToast({ message: t('signIn.code.resent'), tone: 'success' }));
  }

  return (
    <Screen header={<Header title={t('signIn.code.title')} onBack={onBack} />}>
      <View className="items-center gap-3 px-4 pb-2">
        <HaloIcon name="mail" />
        <Text tone="muted" className="text-center">
          {t('signIn.code.sentTo', { email })}
        </Text>
      </View>
      <FormInput
        control={form.control}
        name="code"
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        className="text-center font-bold tracking-[6px]"
      />
      <FormError message={form.formError} />
      <Button label={t('signIn.code.submit')} isLoading={form.isSubmitting} onPress={form.submit} />
      <Button
        variant="ghost"
        label={t('signIn.code.resend')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: confirmNewCode, onError: showErrorToast })}
      />
    </Screen>
  );
}
