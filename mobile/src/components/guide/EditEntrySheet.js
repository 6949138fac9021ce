import { getEntryText, renameEntry } from '@botam/domain';
import { useDeleteEntry } from '../../hooks/useChecklists.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import EntryTextSheet from './EntryTextSheet.js';

/** Renames or deletes `entry`, a record of `collection`: 'checklists' or 'checklistItems'. */
export default function EditEntrySheet({ collection, entry, onBeforeDelete, onDismiss }) {
  const { t, language } = useLocale();
  const change = useChange();
  const deleteEntry = useDeleteEntry();

  function handleDelete() {
    onBeforeDelete?.();
    return deleteEntry(collection, entry.id, t(`checklists.deleted.${collection}`));
  }

  return (
    <EntryTextSheet
      title={t(`checklists.edit.${collection}`)}
      collection={collection}
      draftKey={`${collection}:${entry.id}`}
      initialText={getEntryText(entry, language)}
      onSave={(text) => change(renameEntry(collection, entry.id, text))}
      onDelete={handleDelete}
      onDismiss={onDismiss}
    />
  );
}
