import { useServices } from '../context/CoreContext.js';
import { useAccount } from './useAccount.js';
import { useGate } from './useGate.js';
import { useSend } from './useOutbox.js';

/**
 * Returns `createPost(fields, outboxOptions)` for `kind` 'question' or 'answer'. It asks for a display name and for
 * acceptance of the rules if needed, queues the post, and then calls `onQueued(postId)`.
 */
export function useCreatePost(kind, onQueued) {
  const { clock, newId } = useServices();
  const account = useAccount();
  const send = useSend();

  return useGate(['name', 'rules'], async (fields, outboxOptions) => {
    const author = fields.anonymous
      ? { authorId: null, authorName: null }
      : { authorId: account.id, authorName: account.records.getState().profile.displayName };
    const post = { ...fields, ...author, id: newId(), createdAt: clock.now().toISOString() };
    if (await send(kind, post, outboxOptions)) onQueued(post.id);
  });
}
