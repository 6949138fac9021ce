import { createChecklist, listAvailableTemplates } from '@botam/domain';
import { useDeferredValue, useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import BabyContentPage from '../../components/guide/BabyContentPage.js';
import ChecklistCard from '../../components/guide/ChecklistCard.js';
import EntryTextSheet from '../../components/guide/EntryTextSheet.js';
import TemplateRow from '../../components/guide/TemplateRow.js';
import LibraryState from '../../components/LibraryState.js';
import SyncNote from '../../components/SyncNote.js';
import { useCore, useServices } from '../../context/CoreContext.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { useGuideItems } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';
import { useStage } from '../../hooks/useStage.js';

export default function ChecklistsScreen({ navigation }) {
  const { t } = useLocale();
  const { sync } = useCore();
  const { clock, newId } = useServices();
  const change = useChange();
  // Deferred, so that a tick on the screen above this one is painted before these cards update.
  const checklists = useDeferredValue(useChecklists());
  const templates = listAvailableTemplates(useGuideItems('checklist-templates'), checklists, useStage());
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
      onRefresh={sync}
      footer={<Button icon="plus" label={t('checklists.newList')} onPress={() => setIsCreating(true)} />}
    >
      <SyncNote />
      <AppText variant="subheading" level={2}>
        {t('checklists.mine')}
      </AppText>
      {checklists.length === 0 && <AppText tone="muted">{t('checklists.noLists')}</AppText>}
      {checklists.map((checklist) => (
        <ChecklistCard key={checklist.id} checklist={checklist} />
      ))}
      <LibraryState kind="checklist-templates" text={t('checklists.templatesNotLoaded')}>
        {templates.length > 0 && (
          <Card rows title={t('checklists.templates')}>
            {templates.map((template) => (
              <TemplateRow key={template.id} template={template} />
            ))}
          </Card>
        )}
      </LibraryState>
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
