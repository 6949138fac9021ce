import { useFeedback } from '../context/FeedbackContext.js';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';
import { useLocale } from './useLocale.js';
import { useSend } from './useOutbox.js';

/** Each action asks for confirmation, and resolves to whether the write was queued. */
export function usePostActions() {
  const { t } = useLocale();
  const { confirm, toast } = useFeedback();
  const { outbox } = useAccount();
  const attempt = useAttempt();
  const send = useSend();

  async function runConfirmed(actionName, write, values) {
    const getText = (part) => t(`club.actions.${actionName}.${part}`, values);
    const dialog = { title: getText('title'), text: getText('text'), yes: getText('confirm'), destructive: true };
    if (!(await confirm(dialog)) || !(await write())) return false;
    toast(getText('done'));
    return true;
  }

  // The deletion is sent for a discarded post too: an attempt whose response was lost may have published it.
  const queueDeletion = (kind, postId, payload) =>
    attempt(async () => {
      const entry = outbox.getState().entries.find((candidate) => candidate.payload.id === postId);
      if (entry && entry.state !== 'sending') await outbox.discard(entry.id);
      await outbox.add(kind, payload);
    });

  const queueBlock = (kind, id, label) => send('block', { kind, id, label, blocked: true });

  return {
    deleteQuestion: (questionId) =>
      runConfirmed('deleteQuestion', () => queueDeletion('questionDeletion', questionId, { questionId })),
    deleteAnswer: (questionId, answerId) =>
      runConfirmed('deleteAnswer', () => queueDeletion('answerDeletion', answerId, { questionId, answerId })),
    blockUser: ({ authorId, authorName }) =>
      runConfirmed('blockUser', () => queueBlock('user', authorId, authorName), { name: authorName }),
    blockThread: ({ id, title }) => runConfirmed('blockThread', () => queueBlock('thread', id, title)),
  };
}
