import { memo } from 'react';
import { useGuideLink } from '../../hooks/useGuideLink.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ChecklistProgress from './ChecklistProgress.js';

function ChecklistCard({ checklist }) {
  const { title, subtitle, onPress } = useGuideLink({ type: 'checklist', item: checklist });

  return (
    <Card label={`${title}, ${subtitle}`} onPress={onPress}>
      <AppText variant="strong">{title}</AppText>
      <ChecklistProgress checklist={checklist} track="line" />
    </Card>
  );
}

export default memo(ChecklistCard);
