import { useEffect, useMemo, useRef, useState } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSend } from '../../hooks/useOutbox.js';
import { useProfile } from '../../hooks/useRecords.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import BanNote from '../moderation/BanNote.js';
import PermissionNote from '../PermissionNote.js';
import Placeholder from '../Placeholder.js';
import Screen from '../Screen.js';
import SyncNote from '../SyncNote.js';
import AnswerCard from './AnswerCard.js';
import Composer from './Composer.js';
import PostList from './PostList.js';
import PostMenu from './PostMenu.js';
import ThreadQuestion from './ThreadQuestion.js';

const LONG_THREAD_ANSWER_COUNT = 6;

/** The screen of an available thread. The props are the result of `useThread`. */
export default function Thread({ query, question, answers }) {
  const { t } = useLocale();
  const account = useAccount();
  const { banned, notifyClub } = useProfile();
  const send = useSend();
  const listRef = useRef(null);
  const composerRef = useRef(null);
  const [menuPost, setMenuPost] = useState(null);
  const [lastQueuedAnswerId, setLastQueuedAnswerId] = useState(null);
  const answersById = useMemo(() => new Map(answers.map((answer) => [answer.id, answer])), [answers]);
  const canAnswer = !banned && !question.deleted;

  // Not `scrollToEnd`: in FlashList 2.0 it throws if the list unmounts before the scroll ends.
  const lastQueuedIndex = answers.findIndex(({ id }) => id === lastQueuedAnswerId);
  useEffect(() => {
    if (lastQueuedIndex === -1) return;
    listRef.current.scrollToIndex({ index: lastQueuedIndex });
    setLastQueuedAnswerId(null);
  }, [lastQueuedIndex]);

  function renderFooter() {
    if (banned) return <BanNote />;
    if (!canAnswer) return null;
    return (
      <Composer ref={composerRef} question={question} answersById={answersById} onQueued={setLastQueuedAnswerId} />
    );
  }

  function renderAnswer(item, now) {
    // The server sends every viewer the same answer, so ownership of an anonymous one follows from the question.
    const answer = { ...item, isOwn: item.authorId === account.id || (item.byAsker && question.isOwn) };
    const handleThank = (thanked) => send('thanks', { answerId: answer.id, thanked });
    return (
      <AnswerCard
        answer={answer}
        parentAnswer={answersById.get(answer.replyToId)}
        now={now}
        onThank={banned || answer.isOwn ? null : handleThank}
        onReply={canAnswer ? () => composerRef.current.startReply(answer.id) : null}
        onOpenMenu={() => setMenuPost(answer)}
      />
    );
  }

  const header = (
    <>
      <SyncNote />
      <ThreadQuestion question={question} onOpenMenu={() => setMenuPost(question)} />
      {question.isOwn && canAnswer && notifyClub && <PermissionNote text={t('club.pushReason')} />}
      {answers.length > 0 && (
        <AppText variant="subheading" level={2}>
          {t('club.answerCount', { count: answers.length })}
        </AppText>
      )}
    </>
  );
  const emptyText = t(question.isOwn ? 'club.thread.emptyOwn' : 'club.thread.empty');

  const jumpButton = answers.length >= LONG_THREAD_ANSWER_COUNT && (
    <IconButton
      icon="chevron-double-down"
      label={t('club.thread.jumpToLast')}
      onPress={() => listRef.current.scrollToIndex({ index: answers.length - 1 })}
    />
  );

  return (
    <Screen title={t('club.thread.title')} actions={jumpButton} scroll={false} footer={renderFooter()}>
      <PostList
        ref={listRef}
        query={query}
        items={answers}
        renderPost={renderAnswer}
        header={header}
        empty={question.deleted ? null : <Placeholder icon="message-outline" text={emptyText} />}
      />
      {menuPost && <PostMenu post={menuPost} question={question} onDismiss={() => setMenuPost(null)} />}
    </Screen>
  );
}
