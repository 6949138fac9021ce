import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostActions } from '../../hooks/usePostActions.js';
import ReportSheet from '../moderation/ReportSheet.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

/** The actions for `post`, which is `question` or one of its answers. Leaves the screen if the thread is removed. */
export default function PostMenu({ post, question, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteQuestion, deleteAnswer, blockUser, blockThread } = usePostActions();
  const [isReporting, setIsReporting] = useState(false);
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
    onDismiss();
    const isQueued = await removal.run();
    if (isQueued && removal.removesThread) navigation.goBack();
  }

  if (isReporting) return <ReportSheet targetType={postType} targetId={post.id} onDismiss={onDismiss} />;

  return (
    <Sheet title={t(`club.menu.${postType}`)} onDismiss={onDismiss}>
      <View>
        {!post.isOwn && (
          <Row icon="flag" tone="amber" title={t('club.menu.report')} onPress={() => setIsReporting(true)} />
        )}
        {removal && (
          <Row icon={removal.icon} tone="rose" title={t(`club.actions.${removal.name}.label`)} onPress={handleRemove} />
        )}
      </View>
    </Sheet>
  );
}
