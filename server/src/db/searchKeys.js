import sql from 'sql-template-tag';

/**
 * The condition that an array expression of a GIN index contains all `keys`. The subquery hides `keys` from the planner,
 * which would answer a frequent key with a table scan that evaluates `indexedExpression` for every row.
 */
export const hasAllKeys = (indexedExpression, keys) => sql`${indexedExpression} @> (select ${keys}::text[])`;
