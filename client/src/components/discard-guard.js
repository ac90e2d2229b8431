import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/confirm-dialog';

/** Asks before its screen closes while `form` (from `useApiForm`) holds input that was not saved. */
export function DiscardGuard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.isDirty && !form.isSubmitting && !form.isSubmitSuccessful, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      isDestructive
      title={t('account.discard.title')}
      confirmLabel={t('account.discard.confirm')}
      cancelLabel={t('account.discard.cancel')}
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
