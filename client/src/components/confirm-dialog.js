import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '~/components/banner';
import { Button } from '~/components/button';
import { Dialog } from '~/components/dialog';

/** Asks before an action. It stays open until the caller closes it, so that it can show `error`. */
export function ConfirmDialog({
  onClose,
  onConfirm,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  isConfirmDisabled = false,
  error,
  children,
  ...props
}) {
  const { t } = useTranslation();

  return (
    <Dialog onClose={onClose} {...props}>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          variant="secondary"
          label={cancelLabel ?? t('ui.cancel')}
          onPress={onClose}
          className="grow"
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          isLoading={isLoading}
          disabled={isConfirmDisabled}
          className="grow"
        />
      </View>
    </Dialog>
  );
}
