import { QUESTION_TOPICS } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import ChipGroup from '../ChipGroup.js';

const UNANSWERED = 'unanswered';

/** `value` is `{ topic, unanswered }`. Selecting a topic replaces the previous one. */
export default function FeedFilters({ value: { topic, unanswered }, onChange }) {
  const { t } = useLocale();

  const options = [
    { value: UNANSWERED, label: t('club.feed.unanswered'), icon: 'message-question-outline' },
    ...QUESTION_TOPICS.map((value) => ({ value, label: t(`club.topics.${value}`) })),
  ];

  function handleChange(values) {
    onChange({
      topic: values.findLast((value) => value !== UNANSWERED) ?? null,
      unanswered: values.includes(UNANSWERED),
    });
  }

  return (
    <ChipGroup
      scroll
      label={t('club.feed.filters')}
      options={options}
      value={[unanswered && UNANSWERED, topic].filter(Boolean)}
      onChange={handleChange}
    />
  );
}
