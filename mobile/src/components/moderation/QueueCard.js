import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { formatUserName } from './formatUserName.js';
import TargetTags, { listTargetTags } from './TargetTags.js';

const SPOKEN_EXCERPT_LENGTH = 200;

/** A summary without decision buttons: the queue reorders live, so a tap could land on a different post. */
export default function QueueCard({ target, now, onPress }) {
  const { t, format } = useLocale();
  const excerpt = target.title || target.text || target.parentTitle;
  const byline = [
    t(`moderation.types.${target.type}`),
    formatUserName(target.author, t),
    format.ago(target.firstReportedAt, now),
  ];
  const tagTexts = listTargetTags(target, t).map(({ text }) => text);
  const label = [...tagTexts, ...byline, excerpt.slice(0, SPOKEN_EXCERPT_LENGTH)].join(', ');

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <TargetTags target={target} />
      <AppText variant="strong" numberOfLines={3}>
        {excerpt}
      </AppText>
      <AppText variant="caption" tone="muted">
        {byline.join(' · ')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
