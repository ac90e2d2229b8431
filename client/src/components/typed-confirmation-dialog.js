import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '~/components/input';
import { MutationDialog } from '~/components/mutation-dialog';
import { normaliseCode } from '~/utils/normalise-text';

/** A MutationDialog for a deletion that cannot be undone: the user must type DELETE, in their language, first. */
export function TypedConfirmationDialog(props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const word = t('account.confirmationWord');
  return (
    <MutationDialog isDestructive isConfirmDisabled={normaliseCode(text) !== word} {...props}>
      <Input
        label={t('account.typeToConfirm', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </MutationDialog>
  );
}
