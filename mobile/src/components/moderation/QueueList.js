import { MINUTE_MS } from '@botam/domain';
import { StyleSheet } from 'react-native';
import { fetchModerationQueue } from '../../api/moderation.js';
import { GAP } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationQuery } from '../../hooks/useModeration.js';
import { useNow } from '../../hooks/useToday.js';
import Note from '../Note.js';
import ModerationList from './ModerationList.js';
import QueueCard from './QueueCard.js';

export default function QueueList({ onOpenTarget }) {
  const { t } = useLocale();
  const query = useModerationQuery(['queue'], fetchModerationQueue);
  const now = useNow(MINUTE_MS);

  return (
    <ModerationList
      query={query}
      data={query.data?.items ?? []}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      renderItem={({ item }) => <QueueCard target={item} now={now} onPress={() => onOpenTarget(item.type, item.id)} />}
      placeholder={{
        icon: 'shield-check',
        title: t('moderation.queue.emptyTitle'),
        text: t('moderation.queue.emptyText'),
      }}
      ListFooterComponent={query.data?.hasMore ? <Note text={t('moderation.queue.hasMore')} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: GAP },
});
