import { MINUTE_MS } from '@botam/domain';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useToday.js';
import Button from '../Button.js';
import List from '../List.js';
import QueryState from '../QueryState.js';
import Spinner from '../Spinner.js';

/**
 * A paged List of posts with its loading, error and `empty` states. `renderPost(post, now)` renders a row. The query's
 * state is shown below the rows, because queued posts are listed before any page has loaded.
 */
export default function PostList({ query, items, loadMore, renderPost, empty, ...props }) {
  const { t } = useLocale();
  const { outbox } = useAccount();
  const now = useNow(MINUTE_MS);
  const { isEnabled, isFetchingNextPage, isError, hasNextPage, fetchNextPage, refetch } = query;

  async function handleRefresh() {
    outbox.flush();
    if (isEnabled) await refetch();
  }

  const footer = (
    <QueryState query={query}>
      {items.length === 0 && empty}
      {isFetchingNextPage && <Spinner />}
      {hasNextPage && isError && !isFetchingNextPage && (
        <Button kind="plain" icon="refresh" label={t('club.loadMore')} onPress={() => fetchNextPage()} />
      )}
    </QueryState>
  );

  return (
    <List
      data={items}
      renderItem={({ item }) => renderPost(item, now)}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      onRefresh={handleRefresh}
      ListFooterComponent={isEnabled ? footer : null}
      {...props}
    />
  );
}
