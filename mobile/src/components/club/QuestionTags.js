import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Tag from '../Tag.js';
import { getClubName } from './labels.js';

const TOPIC_TONES = { birth: 'primary', feeding: 'rose', sleep: 'amber', solids: 'green', other: 'muted' };

export default function QuestionTags({ question: { topic, clubId } }) {
  const locale = useLocale();

  return (
    <View style={styles.row}>
      <Tag text={locale.t(`club.topics.${topic}`)} tone={TOPIC_TONES[topic]} />
      {clubId && (
        <AppText variant="caption" tone="muted" style={styles.clubName}>
          {getClubName(clubId, locale)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  clubName: { flexShrink: 1 },
});
