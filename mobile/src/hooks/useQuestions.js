import { useMemo } from 'react';
import { fetchOwnQuestions, fetchQuestions } from '../api/club.js';
import { getListKey } from '../store/clubCache.js';
import { useQueuedPosts, useQueuedUpdates } from './useClubList.js';
import { useSharedPages } from './useShared.js';

/** Puts the queued questions that match `isIncluded(question)` at the top of `list`. */
function useQueuedQuestions(list, isIncluded) {
  const queued = useQueuedPosts(({ kind, payload }) => kind === 'question' && isIncluded(payload), list.items);
  const questions = useMemo(() => [...queued].reverse().concat(list.items), [queued, list.items]);
  return { ...list, items: useQueuedUpdates('questions', questions) };
}

/** `filters` is `{ clubId, topic, unanswered, search }`. Returns `{ query, items, loadMore }`. */
export function useQuestionFeed(filters) {
  const { clubId, topic, search } = filters;
  const list = useSharedPages(
    getListKey('questions', filters),
    (http, cursor) => fetchQuestions(http, filters, cursor),
    { meta: { stored: search === '' } },
  );
  return useQueuedQuestions(
    list,
    (question) => !search && (!clubId || question.clubId === clubId) && (!topic || question.topic === topic),
  );
}

export function useOwnQuestions() {
  return useQueuedQuestions(useSharedPages(getListKey('questions', 'own'), fetchOwnQuestions), () => true);
}
