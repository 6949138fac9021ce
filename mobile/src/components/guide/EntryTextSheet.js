import { ENTRY_FORM_SCHEMAS, ENTRY_MAX_LENGTHS } from '@botam/domain';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../constants/theme.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSingleSubmit } from '../../hooks/useSingleSubmit.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import Sheet from '../Sheet.js';
import TextField from '../TextField.js';

/**
 * A form for the text of a record in `collection`: 'checklists' or 'checklistItems'.
 * `onSave(text)` resolves to whether the text was saved. Without `onDelete` the form creates a record.
 */
export default function EntryTextSheet({ title, collection, draftKey, initialText = '', onSave, onDelete, onDismiss }) {
  const { t } = useLocale();
  const { form, dropDraft } = useDraftForm(draftKey, ENTRY_FORM_SCHEMAS[collection], { text: initialText });

  const handleSubmit = useSingleSubmit(form, async ({ text }) => {
    // Saving unchanged text would drop the record's translations.
    const isSaved = text === initialText || (await onSave(text));
    if (isSaved) dropDraft();
    // The sheet would cover a failed save's toast, so it closes then too. The draft keeps the text.
    onDismiss();
  });

  function handleDelete() {
    dropDraft();
    onDismiss();
    return onDelete();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <TextField
        control={form.control}
        name="text"
        label={t(`checklists.textLabels.${collection}`)}
        limit={ENTRY_MAX_LENGTHS[collection]}
        autoFocus={initialText === ''}
        multiline={collection === 'checklistItems'}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={handleSubmit}
        style={styles.input}
      />
      <ButtonRow>
        {onDelete && <Button kind="tonal" tone="rose" label={t('common.delete')} onPress={handleDelete} />}
        <Button label={t('common.save')} onPress={handleSubmit} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_SIZE },
});
