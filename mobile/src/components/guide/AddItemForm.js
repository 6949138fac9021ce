import { appendChecklistItem, ENTRY_FORM_SCHEMAS, ENTRY_MAX_LENGTHS } from '@botam/domain';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/CoreContext.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import { useSingleSubmit } from '../../hooks/useSingleSubmit.js';
import IconButton from '../IconButton.js';
import TextField from '../TextField.js';

const EMPTY_FORM = { text: '' };

/** The keyboard stays open after a submit, so that several items can be added in a row. */
export default function AddItemForm({ checklist, onAdded }) {
  const { t } = useLocale();
  const { newId } = useServices();
  const change = useChange();
  const { form, dropDraft } = useDraftForm(
    `checklistItems:new:${checklist.id}`,
    ENTRY_FORM_SCHEMAS.checklistItems,
    EMPTY_FORM,
  );

  const handleSubmit = useSingleSubmit(form, async ({ text }) => {
    const isSaved = await change(appendChecklistItem(newId(), checklist, text));
    if (!isSaved) return;
    form.reset(EMPTY_FORM);
    dropDraft();
    onAdded();
  });

  function handleReturnKey() {
    if (form.getValues('text').trim() === '') Keyboard.dismiss();
    else handleSubmit();
  }

  return (
    <TextField
      bare
      control={form.control}
      name="text"
      label={t('checklists.newItem')}
      placeholder={t('checklists.newItem')}
      limit={ENTRY_MAX_LENGTHS.checklistItems}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={handleReturnKey}
      trailing={<IconButton icon="plus-circle" tone="primary" label={t('checklists.addItem')} onPress={handleSubmit} />}
    />
  );
}
