import { useParams } from 'react-router-dom';
import { useApiQuery } from '../api/useApiQuery.js';

/** Queries the room that the route's `id` names. */
export function useRoom() {
  return useApiQuery(`/console/rooms/${encodeURIComponent(useParams().id)}`);
}
