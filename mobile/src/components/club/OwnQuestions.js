import { useLocale } from '../../hooks/useLocale.js';
import { usePostActions } from '../../hooks/usePostActions.js';
import { useOwnQuestions } from '../../hooks/useQuestions.js';
import Placeholder from '../Placeholder.js';
import HiddenPostCard from './HiddenPostCard.js';
import PostList from './PostList.js';
import QuestionCard from './QuestionCard.js';

export default function OwnQuestions() {
  const { t } = useLocale();
  const { deleteQuestion } = usePostActions();
  const list = useOwnQuestions();

  function renderQuestion(question, now) {
    if (!question.hidden) return <QuestionCard question={question} now={now} />;
    return <HiddenPostCard text={question.title} reason="hidden" onDelete={() => deleteQuestion(question.id)} />;
  }

  return (
    <PostList
      {...list}
      renderPost={renderQuestion}
      empty={<Placeholder icon="forum" text={t('club.myPosts.noQuestions')} />}
    />
  );
}
