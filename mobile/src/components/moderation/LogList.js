import { fetchModerationLog } from '../../api/moderation.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationPages } from '../../hooks/useModeration.js';
import LogCard from './LogCard.js';
import ModerationList from './ModerationList.js';

export default function LogList({ onOpenTarget }) {
  const { t } = useLocale();
  const { query, items, loadMore } = useModerationPages(['log'], fetchModerationLog);

  return (
    <ModerationList
      query={query}
      data={items}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <LogCard entry={item} onOpenTarget={onOpenTarget} />}
      onEndReached={loadMore}
      placeholder={{ icon: 'history', title: t('moderation.log.emptyTitle'), text: t('moderation.log.emptyText') }}
    />
  );
}
