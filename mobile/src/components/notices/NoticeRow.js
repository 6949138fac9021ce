import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import RowIcon from '../RowIcon.js';

const ICONS = {
  answer: { name: 'message-text', tone: 'primary' },
  reply: { name: 'reply', tone: 'primary' },
  room_approved: { name: 'map-marker-check', tone: 'green' },
  room_rejected: { name: 'map-marker-off', tone: 'amber' },
  post_hidden: { name: 'eye-off', tone: 'amber' },
};

function getHeadline({ kind, sourceType, ids }, t) {
  if (kind === 'post_hidden') return t(`notices.hidden.${sourceType}`);
  if (ids.length > 1 && (kind === 'answer' || kind === 'reply')) {
    return t(`notices.grouped.${kind}`, { count: ids.length });
  }
  return t(`notices.kinds.${kind}`);
}

function getHint({ kind, sourceType }, t) {
  if (kind !== 'post_hidden') return null;
  if (sourceType === 'review' || sourceType === 'photo') return t('notices.appealHint');
  // Reports with the reason 'at_risk' also hide a Club post, and then its author may need help.
  return `${t('notices.appealHint')} ${t('notices.helplineHint')}`;
}

/** `group` is an item of `groupNotices`. */
export default function NoticeRow({ group, now, onPress }) {
  const { t, format } = useLocale();
  const { colors } = useTheme();
  const { kind, targetTitle, isRead, createdAt } = group;
  const headline = getHeadline(group, t);
  const hint = getHint(group, t);
  const age = format.ago(createdAt, now);
  const label = [isRead ? null : t('notices.unread'), headline, targetTitle, hint, age].filter(Boolean).join(', ');

  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <RowIcon name={ICONS[kind].name} tone={isRead ? 'muted' : ICONS[kind].tone} />
      <View style={styles.content}>
        <AppText variant={isRead ? 'body' : 'strong'}>{headline}</AppText>
        {targetTitle ? <AppText variant="caption">{targetTitle}</AppText> : null}
        <AppText variant="caption" tone="muted">
          {age}
        </AppText>
        {hint && (
          <AppText variant="caption" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
      {!isRead && <View style={[styles.unreadDot, { backgroundColor: colors.rose }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1, gap: 2 },
  hint: { marginTop: 8 },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.round },
});
