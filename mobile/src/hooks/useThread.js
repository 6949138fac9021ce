import { useEffect, useMemo, useState } from 'react';
import { fetchThread } from '../api/club.js';
import { isUnsent } from '../services/outbox/policy.js';
import { findCachedQuestion, getListKey, updateCachedItems } from '../store/clubCache.js';
import { useAccount } from './useAccount.js';
import { useQueuedPosts, useQueuedUpdates } from './useClubList.js';
import { useOutboxEntries } from './useOutbox.js';
import { useSharedPages } from './useShared.js';
import { useThreadEvents } from './useThreadEvents.js';

/** Copies the loaded thread's answer count, or its removal, to the cached question lists. */
function useQuestionListSync(questionId, { data, hasNextPage, isFetchedAfterMount, isSuccess }, answerCount) {
  const { cache } = useAccount();
  const question = data?.pages[0].question;
  const isCurrent = isSuccess && isFetchedAfterMount && !hasNextPage;
  const isRemoved = !question || question.deleted;

  useEffect(() => {
    if (!isCurrent) return;
    updateCachedItems(cache, 'questions', (questions) =>
      isRemoved
        ? questions.filter(({ id }) => id !== questionId)
        : questions.map((item) => (item.id === questionId ? { ...item, answerCount } : item)),
    );
  }, [answerCount, cache, isCurrent, isRemoved, questionId]);
}

/** Loads all pages without waiting for a scroll, because new answers are appended to the last one. */
function useAllPages({ hasNextPage, isFetching, isError, fetchNextPage, data }) {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage, data]);
}

/**
 * Returns `{ query, question, answers }`. Until the thread loads, `question` comes from the outbox or a cached list. It
 * is undefined when unknown, and null when the thread is unavailable. A queued post has its outbox `entry`.
 */
export function useThread(questionId) {
  const { cache } = useAccount();
  const [entry] = useOutboxEntries(
    (candidate) => candidate.kind === 'question' && candidate.payload.id === questionId && isUnsent(candidate),
  );
  const { query, items } = useSharedPages(
    getListKey('thread', questionId),
    (http, cursor) => fetchThread(http, questionId, cursor),
    { enabled: !entry },
  );
  useAllPages(query);
  useThreadEvents(questionId, query);
  useQuestionListSync(questionId, query, items.length);

  const queuedAnswers = useQueuedPosts(
    ({ kind, payload }) => kind === 'answer' && payload.questionId === questionId,
    items,
  );
  const allAnswers = useMemo(() => [...items, ...queuedAnswers], [items, queuedAnswers]);
  const answers = useQueuedUpdates('thread', allAnswers);

  const [preview] = useState(() => entry?.payload ?? findCachedQuestion(cache, questionId));
  const question = query.data ? query.data.pages[0].question : preview && { ...preview, entry };
  return { query, question, answers };
}
