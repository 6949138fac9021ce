/** Returns the route of a kind's list, filtered by `status`. */
export const buildListRoute = (kind, status) =>
  `/${kind}?${new URLSearchParams({ filter: JSON.stringify({ status }) })}`;
