import sql from 'sql-template-tag';

// The only definition of who may see a post. The fragments expect the aliases `q` for questions and `a`
// for answers. They read `public_author_id` and never `user_id`, so no result depends on who wrote an anonymous post.

/** Whether `viewerId` has blocked the user in `authorIdColumn`. False when the column is null. */
export const isAuthorBlocked = (viewerId, authorIdColumn) =>
  sql`coalesce(${authorIdColumn} = any (array(select target_id from user_blocks where user_id = ${viewerId})), false)`;

/** True for a deleted question too, whose remaining answers can still be opened. */
export const isThreadVisible = (viewerId) => sql`(
  not q.hidden
  and not ${isAuthorBlocked(viewerId, sql`q.public_author_id`)}
  and q.id <> all (array(select target_id from thread_blocks where user_id = ${viewerId})))`;

export const isQuestionVisible = (viewerId) => sql`(not q.deleted and ${isThreadVisible(viewerId)})`;

/** Applies within a thread that passes `isThreadVisible`. */
export const isAnswerVisible = (viewerId) =>
  sql`(not a.hidden and not ${isAuthorBlocked(viewerId, sql`a.public_author_id`)})`;

/** The stored count is exact for a viewer without blocks, which saves a scan of the answers of each question. */
export const countVisibleAnswers = (viewerId) => sql`
  case when exists (select from user_blocks where user_id = ${viewerId})
    then (select count(*)::int from answers a where a.question_id = q.id and ${isAnswerVisible(viewerId)})
    else q.answer_count
  end`;

/** The inverse of the rules above: the users whose blocks hide answer `a`. They get no event or notice for it. */
export const ANSWER_BLOCKER_IDS = sql`array(
  select user_id from user_blocks where target_id = a.public_author_id
  union all
  select user_id from thread_blocks where target_id = a.question_id)`;
