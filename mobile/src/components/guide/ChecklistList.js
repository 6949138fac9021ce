import { listAvailableTemplates } from '@botam/domain';
import { useCore } from '../../context/CoreContext.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { useGuideItems } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import LibraryState from '../LibraryState.js';
import List from '../List.js';
import SyncNote from '../SyncNote.js';
import ChecklistCard from './ChecklistCard.js';
import TemplateRow from './TemplateRow.js';

const TEMPLATES_HEADING = { id: 'templates', type: 'heading' };

const buildRows = (type, items) => items.map((item) => ({ id: item.id, type, item }));
const getRowType = ({ type }) => type;

/** The user's checklists, then the templates that are not copied yet. */
export default function ChecklistList() {
  const { t } = useLocale();
  const { sync } = useCore();
  const checklists = useChecklists();
  const templates = listAvailableTemplates(useGuideItems('checklist-templates'), checklists, useStage());
  const templateRows = templates.length > 0 ? [TEMPLATES_HEADING, ...buildRows('template', templates)] : [];

  const renderHeading = (key) => (
    <AppText variant="subheading" level={2}>
      {t(key)}
    </AppText>
  );

  function renderRow({ item: { type, item } }) {
    if (type === 'heading') return renderHeading('checklists.templates');
    if (type === 'checklist') return <ChecklistCard checklist={item} />;
    return (
      <Card rows>
        <TemplateRow template={item} />
      </Card>
    );
  }

  return (
    <List
      data={[...buildRows('checklist', checklists), ...templateRows]}
      renderItem={renderRow}
      getItemType={getRowType}
      onRefresh={sync}
      header={
        <>
          <SyncNote />
          {renderHeading('checklists.mine')}
          {checklists.length === 0 && <AppText tone="muted">{t('checklists.noLists')}</AppText>}
        </>
      }
      ListFooterComponent={<LibraryState kind="checklist-templates" text={t('checklists.templatesNotLoaded')} />}
    />
  );
}
