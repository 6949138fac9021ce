import List from '../List.js';
import Placeholder from '../Placeholder.js';
import QueryState from '../QueryState.js';
import OfflineNote from './OfflineNote.js';

/** A List with the loading, error, offline and empty states of `query`. `placeholder` holds a Placeholder's props. */
export default function ModerationList({ query, placeholder, ...props }) {
  return (
    <List
      onRefresh={query.refetch}
      header={query.data && <OfflineNote />}
      empty={
        <QueryState query={query}>
          <Placeholder tone="green" {...placeholder} />
        </QueryState>
      }
      {...props}
    />
  );
}
