import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { usePostActions } from '../../hooks/usePostActions.js';
import PostMenuSheet from '../moderation/PostMenuSheet.js';

/** The actions for `post`, which is `question` or one of its answers. Leaves the screen if the thread is removed. */
export default function PostMenu({ post, question, onDismiss }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { deleteQuestion, deleteAnswer, blockUser, blockThread } = usePostActions();
  const postType = post.id === question.id ? 'question' : 'answer';

  /** Returns null for the post of a deleted account. */
  function getRemoval() {
    if (post.isOwn && postType === 'question') {
      return { name: 'deleteQuestion', icon: 'delete', removesThread: true, run: () => deleteQuestion(post.id) };
    }
    if (post.isOwn) return { name: 'deleteAnswer', icon: 'delete', run: () => deleteAnswer(question.id, post.id) };
    if (post.anonymous) {
      return { name: 'blockThread', icon: 'eye-off', removesThread: true, run: () => blockThread(question) };
    }
    if (!post.authorId) return null;
    const removesThread = post.authorId === question.authorId;
    return { name: 'blockUser', icon: 'account-cancel', removesThread, run: () => blockUser(post) };
  }

  const removal = getRemoval();

  async function handleRemove() {
    const isQueued = await removal.run();
    if (isQueued && removal.removesThread) navigation.goBack();
  }

  return (
    <PostMenuSheet
      title={t(`club.menu.${postType}`)}
      reportTarget={post.isOwn ? null : { targetType: postType, targetId: post.id }}
      removal={removal && { icon: removal.icon, title: t(`club.actions.${removal.name}.label`), onPress: handleRemove }}
      onDismiss={onDismiss}
    />
  );
}
