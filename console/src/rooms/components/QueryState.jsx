import QueryFallback from '../../components/QueryFallback.jsx';

/** Calls `children` with the query's data once there is any. */
export default function QueryState({ query, children }) {
  return query.data ? children(query.data) : <QueryFallback query={query} />;
}
