import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Input } from '~/components/input';
import { MutationDialog } from '~/components/mutation-dialog';
import { normaliseCode } from '~/utils/normalise-text';

const CONFIRMATION_WORD = 'DELETE';

/** A MutationDialog for a deletion that cannot be undone: the user must type DELETE first. */
export function TypedConfirmationDialog(props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <MutationDialog isDestructive isConfirmDisabled={normaliseCode(text) !== CONFIRMATION_WORD} {...props}>
      <Input
        label={t('account.typeToConfirm', { word: CONFIRMATION_WORD })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
    </MutationDialog>
  );
}
