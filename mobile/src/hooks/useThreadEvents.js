import { AccessibilityInfo } from 'react-native';
import { appendCachedAnswer, updateCachedItems } from '../store/clubCache.js';
import { useAccount } from './useAccount.js';
import { useLocale } from './useLocale.js';
import { useChannel, useSocketEvent } from './useRealtime.js';

function useThreadEvent(event, questionId, onEvent) {
  useSocketEvent(event, (payload) => {
    if (payload.questionId === questionId) onEvent(payload);
  });
}

/** Keeps the thread's `query` current from the socket. Does not join the channel while the query is disabled. */
export function useThreadEvents(questionId, query) {
  const { t } = useLocale();
  const { cache } = useAccount();
  const { isEnabled, isFetching, refetch } = query;

  // A response in flight may predate the change, so it is awaited and followed by a new request.
  async function refetchThread() {
    if (isFetching) await refetch({ cancelRefetch: false });
    await refetch({ cancelRefetch: false });
  }

  useChannel(isEnabled ? `thread:${questionId}` : null, refetchThread);
  useThreadEvent('thread:changed', questionId, refetchThread);

  useThreadEvent('answer:new', questionId, ({ answer }) => {
    appendCachedAnswer(cache, questionId, answer);
    AccessibilityInfo.announceForAccessibility(t('club.thread.answerAdded'));
    if (isFetching) refetchThread();
  });

  useThreadEvent('answer:thanks', questionId, ({ answerId, thankCount }) => {
    updateCachedItems(cache, 'thread', (answers) =>
      answers.map((answer) => (answer.id === answerId ? { ...answer, thankCount } : answer)),
    );
  });
}
