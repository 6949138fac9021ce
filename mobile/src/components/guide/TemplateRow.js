import { isTimely } from '@botam/domain';
import { memo } from 'react';
import { useGuideLink } from '../../hooks/useGuideLink.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import Row from '../Row.js';

function TemplateRow({ template }) {
  const { t } = useLocale();
  const stage = useStage();
  const link = useGuideLink({ type: 'template', item: template });
  const itemCount = t('checklists.itemCount', { count: template.items.length });

  if (isTimely(template, stage)) return <Row {...link} tone="rose" subtitle={`${t('guide.timely')} · ${itemCount}`} />;
  return <Row {...link} subtitle={itemCount} />;
}

export default memo(TemplateRow);
