import { timeInAlmaty, todayInAlmaty } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import RowIcon from '../RowIcon.js';
import { formatUserName } from './formatUserName.js';

const ICONS = {
  auto_hide: { name: 'flag', tone: 'amber' },
  hide: { name: 'eye-off', tone: 'rose' },
  restore: { name: 'eye', tone: 'green' },
  dismiss: { name: 'check', tone: 'green' },
  ban: { name: 'account-cancel', tone: 'rose' },
  unban: { name: 'account-check', tone: 'green' },
};

/** An entry about a post opens that post, where the decision can be reversed. */
export default function LogCard({ entry, onOpenTarget }) {
  const { t, format } = useLocale();
  const { action, targetType, targetId, reason, user, moderator } = entry;
  const createdAt = new Date(entry.createdAt);

  const title = t(`moderation.log.actions.${action}`);
  const subject = [
    targetType && t(`moderation.types.${targetType}`),
    formatUserName(user, t),
    reason && t(`ban.reasons.${reason}`),
  ]
    .filter(Boolean)
    .join(' · ');
  const time = `${format.date(todayInAlmaty(createdAt))}, ${timeInAlmaty(createdAt)}`;
  const actor = t('moderation.log.moderator', { name: formatUserName(moderator, t) });
  const details = action === 'auto_hide' ? [time] : [actor, time];
  const pressProps = targetId && {
    label: [title, subject, ...details].join(', '),
    onPress: () => onOpenTarget(targetType, targetId),
  };

  return (
    <Card {...pressProps} style={styles.card}>
      <RowIcon {...ICONS[action]} />
      <View style={styles.content}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{subject}</AppText>
        <AppText variant="caption" tone="muted">
          {details.join('\n')}
        </AppText>
      </View>
      {targetId && <Icon name="chevron-right" tone="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
