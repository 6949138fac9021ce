import { MINUTE_MS } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useToday.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Note from '../Note.js';
import WriteState from '../WriteState.js';
import PostHeader from './PostHeader.js';
import QuestionTags from './QuestionTags.js';

export default function ThreadQuestion({ question, onOpenMenu }) {
  const { t } = useLocale();
  const now = useNow(MINUTE_MS);
  if (question.deleted) return <Note icon="delete-outline" tone="muted" text={t('club.thread.questionDeleted')} />;

  // A question taken from a cached list has only an excerpt until the thread loads.
  const text = question.body ?? question.excerpt;

  return (
    <Card>
      <PostHeader
        post={question}
        note={question.anonymous ? t('club.anonymous') : null}
        now={now}
        menuLabel={t('club.menu.question')}
        onOpenMenu={onOpenMenu}
      />
      <AppText variant="heading" level={2} selectable>
        {question.title}
      </AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
      <QuestionTags question={question} />
      {question.entry && <WriteState entry={question.entry} />}
    </Card>
  );
}
