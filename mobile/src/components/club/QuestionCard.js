import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';
import WriteState from '../WriteState.js';
import { getAuthorName, getClubName } from './labels.js';
import QuestionTags from './QuestionTags.js';

export default function QuestionCard({ question, now }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { navigate } = useNavigation();
  const { id, title, excerpt, topic, clubId, anonymous, answerCount, createdAt, entry } = question;

  const byline = `${anonymous ? t('club.anonymous') : getAuthorName(question, t)} · ${format.ago(createdAt, now)}`;
  const labelParts = [
    title,
    t(`club.topics.${topic}`),
    clubId && getClubName(clubId, locale),
    byline,
    t('club.answerCount', { count: answerCount }),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigate('Thread', { id })}
        style={styles.content}
      >
        <QuestionTags question={question} />
        <AppText variant="subheading">{title}</AppText>
        {excerpt ? <AppText numberOfLines={2}>{excerpt.replace(/\s+/g, ' ')}</AppText> : null}
        <View style={styles.footer}>
          <AppText variant="caption" tone="muted" style={styles.byline}>
            {byline}
          </AppText>
          <Icon name="message-outline" size={18} tone="muted" />
          <AppText variant="label" tone="muted">
            {answerCount}
          </AppText>
        </View>
      </Touchable>
      {entry && (
        <View style={[styles.content, styles.writeState]}>
          <WriteState entry={entry} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  content: { padding: 16, gap: 8 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  byline: { flex: 1 },
  writeState: { paddingTop: 0 },
});
