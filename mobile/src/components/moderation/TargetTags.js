import { URGENT_REASONS } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../Tag.js';
import TagList from '../TagList.js';

/** Returns the props of a Tag for each report reason of `target`, and for its hidden state. */
export function listTargetTags({ reasons, hidden }, t) {
  const reasonTags = reasons.map(({ reason, count }) => {
    const title = t(`report.reasons.${reason}`);
    const text = count > 1 ? t('moderation.target.reasonCount', { reason: title, number: count }) : title;
    return URGENT_REASONS.includes(reason) ? { text, icon: 'alert', tone: 'rose' } : { text, tone: 'amber' };
  });
  return hidden ? [...reasonTags, { text: t('moderation.target.hidden'), icon: 'eye-off' }] : reasonTags;
}

export default function TargetTags({ target }) {
  const { t } = useLocale();
  const tags = listTargetTags(target, t);
  if (tags.length === 0) return null;

  return (
    <TagList>
      {tags.map((tag) => (
        <Tag key={tag.text} {...tag} />
      ))}
    </TagList>
  );
}
