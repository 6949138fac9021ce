import { createChecklistFromTemplate, findTemplateCopy } from '@botam/domain';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import BulletList from '../../components/guide/BulletList.js';
import PageTitle from '../../components/guide/PageTitle.js';
import Screen from '../../components/Screen.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import { useServices } from '../../context/CoreContext.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { useGuideItem } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';

export default function ChecklistTemplateScreen({ navigation, route }) {
  const { t, language } = useLocale();
  const { clock, newId } = useServices();
  const change = useChange();
  const checklists = useChecklists();
  const template = useGuideItem('checklist-templates', route.params.key);
  if (!template) return <UnavailablePage kind="checklist-templates" />;

  const copy = findTemplateCopy(checklists, template);
  const openChecklist = (id) => navigation.replace('Checklist', { id });

  async function handleAdd() {
    const id = newId();
    const isSaved = await change(createChecklistFromTemplate(id, template, { language, now: clock.now(), newId }));
    if (isSaved) openChecklist(id);
  }

  const footer = copy ? (
    <Button label={t('checklists.openCopy')} onPress={() => openChecklist(copy.id)} />
  ) : (
    <Button icon="plus" label={t('checklists.addTemplate')} onPress={handleAdd} />
  );

  return (
    <Screen subtitle={t('checklists.template')} footer={footer}>
      <PageTitle title={template.title[language]} summary={template.summary[language]} />
      <Card>
        <BulletList texts={template.items.map((item) => item[language])} />
      </Card>
    </Screen>
  );
}
