import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '~/api/error-message';
import { useUpdatePhoto } from '~/api/me';
import { Avatar } from '~/components/avatar';
import { Button } from '~/components/button';
import { FormError } from '~/components/form-error';
import { useRuntime } from '~/contexts/runtime-context';
import { useErrorToast } from '~/hooks/use-error-toast';

/** The photo of `user`, with buttons that replace or remove it at once. */
export function PhotoEditor({ user }) {
  const { t } = useTranslation();
  const { photoPicker } = useRuntime().adapters;
  const showErrorToast = useErrorToast();
  const updatePhoto = useUpdatePhoto();

  async function choosePhoto() {
    const photo = await photoPicker.pickPhoto().catch((error) => void showErrorToast(error));
    if (photo) updatePhoto.mutate(photo);
  }

  return (
    <View className="gap-1 pt-2">
      <View className="items-center">
        <Avatar userId={user.id} name={user.displayName} photoUrl={user.photoUrl} size={96} />
      </View>
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="ghost"
          size="compact"
          icon="camera"
          label={user.photoUrl ? t('account.photo.change') : t('account.photo.add')}
          isLoading={updatePhoto.isPending}
          onPress={choosePhoto}
        />
        {user.photoUrl ? (
          <Button
            variant="ghost"
            size="compact"
            icon="x"
            label={t('account.photo.remove')}
            disabled={updatePhoto.isPending}
            onPress={() => updatePhoto.mutate(null)}
          />
        ) : null}
      </View>
      <FormError message={updatePhoto.error && getErrorMessage(updatePhoto.error, t)} />
    </View>
  );
}
