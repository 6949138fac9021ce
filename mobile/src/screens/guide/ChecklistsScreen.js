import { createChecklist } from '@botam/domain';
import { useState } from 'react';
import Button from '../../components/Button.js';
import BabyContentPage from '../../components/guide/BabyContentPage.js';
import ChecklistList from '../../components/guide/ChecklistList.js';
import EntryTextSheet from '../../components/guide/EntryTextSheet.js';
import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';

export default function ChecklistsScreen({ navigation }) {
  const { t } = useLocale();
  const { clock, newId } = useServices();
  const change = useChange();
  const [isCreating, setIsCreating] = useState(false);

  async function handleCreate(text) {
    const id = newId();
    const isSaved = await change(createChecklist(id, { text }, clock.now()));
    if (isSaved) navigation.navigate('Checklist', { id });
    return isSaved;
  }

  return (
    <BabyContentPage
      title={t('guide.sections.checklists')}
      scroll={false}
      footer={<Button icon="plus" label={t('checklists.newList')} onPress={() => setIsCreating(true)} />}
    >
      <ChecklistList />
      {isCreating && (
        <EntryTextSheet
          title={t('checklists.newList')}
          collection="checklists"
          draftKey="checklists:new"
          onSave={handleCreate}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </BabyContentPage>
  );
}
