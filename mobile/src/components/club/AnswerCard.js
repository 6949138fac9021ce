import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import WriteState from '../WriteState.js';
import AnswerActions from './AnswerActions.js';
import { getAuthorName } from './labels.js';
import PostHeader from './PostHeader.js';
import Quote from './Quote.js';

export default function AnswerCard({ answer, parentAnswer, now, onThank, onReply, onOpenMenu }) {
  const { t } = useLocale();

  return (
    <Card style={styles.card}>
      <PostHeader
        post={answer}
        note={answer.byAsker && !answer.anonymous ? t('club.author') : null}
        now={now}
        menuLabel={`${t('club.menu.answer')}, ${getAuthorName(answer, t)}`}
        onOpenMenu={onOpenMenu}
      />
      {answer.replyToId && <Quote answer={parentAnswer} />}
      <AppText selectable>{answer.body}</AppText>
      {answer.entry ? (
        <WriteState entry={answer.entry} />
      ) : (
        <AnswerActions answer={answer} onThank={onThank} onReply={onReply} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
