import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { fetchOwnAnswers } from '../../api/club.js';
import { useClubList } from '../../hooks/useClubList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePostActions } from '../../hooks/usePostActions.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Placeholder from '../Placeholder.js';
import HiddenPostCard from './HiddenPostCard.js';
import PostList from './PostList.js';

export default function OwnAnswers() {
  const { t, format } = useLocale();
  const { navigate } = useNavigation();
  const { deleteAnswer } = usePostActions();
  const list = useClubList('ownAnswers', fetchOwnAnswers);

  function renderAnswer({ id, body, anonymous, hidden, thankCount, createdAt, questionId, questionTitle }, now) {
    if (hidden || questionTitle === null) {
      const reason = hidden ? 'hidden' : 'threadUnavailable';
      return <HiddenPostCard text={body} reason={reason} onDelete={() => deleteAnswer(questionId, id)} />;
    }

    const details = [
      anonymous && t('club.anonymous'),
      format.ago(createdAt, now),
      thankCount > 0 && t('club.thread.thanksCount', { number: thankCount }),
    ].filter(Boolean);

    return (
      <Card
        label={[questionTitle, body, ...details].join(', ')}
        onPress={() => navigate('Thread', { id: questionId })}
        style={styles.card}
      >
        <AppText variant="label" tone="primary">
          {questionTitle}
        </AppText>
        <AppText numberOfLines={4}>{body}</AppText>
        <AppText variant="caption" tone="muted">
          {details.join(' · ')}
        </AppText>
      </Card>
    );
  }

  return (
    <PostList
      {...list}
      renderPost={renderAnswer}
      empty={<Placeholder icon="message-outline" text={t('club.myPosts.noAnswers')} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
