import sql from 'sql-template-tag';

/** The public columns of a question or answer. The author's are null for an anonymous post and a deleted account. */
export const selectPostColumns = (alias) => sql`
  ${alias}.id, ${alias}.anonymous, ${alias}.public_author_id as "authorId",
  (select display_name from users where id = ${alias}.public_author_id) as "authorName",
  to_char(${alias}.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"`;
