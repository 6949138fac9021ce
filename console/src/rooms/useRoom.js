import { useGetOne } from 'react-admin';
import { useParams } from 'react-router-dom';

// `meta` gives the query its own cache key. Without it react-admin fills the cache from list rows, which lack the
// photos, neighbours and problems.
const DETAILS_META = { hasDetails: true };

/** Queries the room that the route's `id` names. */
export function useRoom() {
  return useGetOne('rooms', { id: useParams().id, meta: DETAILS_META });
}
