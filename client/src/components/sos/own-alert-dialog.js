import { useTranslation } from 'react-i18next';

import constraints from '~/api/generated/constraints.json';
import { createNoteRule } from '~/api/field-rules';
import { Button } from '~/components/button';
import { Dialog } from '~/components/dialog';
import { FormInput } from '~/components/form-input';
import { EmergencyOptions } from '~/components/sos/emergency-options';
import { useRuntime } from '~/contexts/runtime-context';
import { useApiForm } from '~/hooks/use-api-form';
import { isEntryFinished } from '~/sos/entry-status';

/** The details of the user's own alert: its note, their position and the dialler. A draft survives closing. */
export function OwnAlertDialog({ entry, title, detail, isOpen, onClose }) {
  const { t } = useTranslation();
  const { queue } = useRuntime().sos;
  const form = useApiForm({
    rules: { note: createNoteRule(t, constraints.SosAlertUpdate.note) },
    defaultValues: { note: entry.pendingNote ?? entry.alert?.note ?? '' },
    async onSubmit({ note }) {
      queue.setNote(entry.id, note);
      onClose();
    },
  });

  return (
    <Dialog isOpen={isOpen} onClose={onClose} title={title} message={detail}>
      {isEntryFinished(entry) ? null : (
        <>
          <FormInput
            control={form.control}
            name="note"
            label={t('sos.own.note')}
            placeholder={t('sos.own.notePlaceholder')}
            hint={entry.pendingNote === null ? undefined : t('sos.own.notePending')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <Button icon="send" label={t('sos.own.sendNote')} onPress={form.submit} />
        </>
      )}
      <EmergencyOptions />
      <Button variant="secondary" label={t('ui.close')} onPress={onClose} />
    </Dialog>
  );
}
