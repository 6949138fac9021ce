import { MAX_ANSWERS_PER_QUESTION } from '@botam/domain';
import sql from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';
import { ANSWER_BLOCKER_IDS, isAnswerVisible, isQuestionVisible, isThreadVisible } from '../db/postVisibility.js';
import { selectPostColumns } from './postColumns.js';

const THREAD_PAGE_SIZE = 100;

// The same for every viewer, so that one socket event serves the whole thread.
const ANSWER_COLUMNS = sql`
  ${selectPostColumns(sql`a`)}, a.sequence_number as cursor, a.body, a.reply_to_id as "replyToId",
  a.by_asker as "byAsker", a.thank_count as "thankCount"`;

/** Returns a page of answers, oldest first. The caller checks that the thread is visible to `viewerId`. */
export function listAnswers(db, viewerId, questionId, cursor = 0) {
  const query = sql`
    select ${ANSWER_COLUMNS}, a.id in (select answer_id from thanks where user_id = ${viewerId}) as thanked
    from answers a
    where a.question_id = ${questionId} and a.sequence_number > ${cursor} and ${isAnswerVisible(viewerId)}
    order by a.sequence_number`;
  return selectPage(db, query, THREAD_PAGE_SIZE);
}

/** Returns `{ questionId, isOwn }` for an answer that `viewerId` may see, or undefined. */
export const findVisibleAnswer = (db, viewerId, answerId) =>
  db.one(sql`
    select a.question_id as "questionId", coalesce(a.user_id = ${viewerId}, false) as "isOwn"
    from answers a join questions q on q.id = a.question_id
    where a.id = ${answerId} and ${isAnswerVisible(viewerId)} and ${isThreadVisible(viewerId)}`);

/**
 * Returns the public `answer` and the private ids needed to deliver it. Returns null when `id` exists or the thread
 * accepts no answer from `userId`. Updating the question first locks it, so a thread's answers commit in cursor order.
 */
export async function insertAnswer(db, userId, { id, questionId, replyToId, body }, now) {
  const row = await db.one(sql`
    with question as (
      update questions q set answer_count = answer_count + 1
      where q.id = ${questionId} and ${isQuestionVisible(userId)} and answer_count < ${MAX_ANSWERS_PER_QUESTION}
        and not exists (select from answers where id = ${id})
      returning id, user_id, anonymous, coalesce(user_id = ${userId}, false) as by_asker
    ), parent as (
      select id, user_id from answers where id = ${replyToId} and question_id = ${questionId}
    ), a as (
      insert into answers (id, question_id, user_id, by_asker, anonymous, reply_to_id, body, created_at)
      select ${id}, id, ${userId}, by_asker, by_asker and anonymous, (select id from parent), ${body}, ${now}
      from question
      returning *
    )
    select ${ANSWER_COLUMNS}, (select user_id from question) as "askerId",
           (select user_id from parent) as "parentAuthorId", ${ANSWER_BLOCKER_IDS} as "blockerIds"
    from a`);
  if (!row) return null;

  const { askerId, parentAuthorId, blockerIds, ...answer } = row;
  return { answer, askerId, parentAuthorId, blockerIds };
}

/** Deletes the answers of `userId`, limited to `answerId` or `questionId` if given. Returns `{ id, questionId }` rows. */
export const deleteAnswers = (db, userId, { answerId = null, questionId = null }) =>
  db.all(sql`
    with removed as (
      delete from answers
      where user_id = ${userId} and id = coalesce(${answerId}, id) and question_id = coalesce(${questionId}, question_id)
      returning id, question_id, hidden
    ), recounted as (
      update questions q set answer_count = answer_count - counts.removed_count
      from (select question_id, count(*) as removed_count from removed where not hidden group by question_id) counts
      where q.id = counts.question_id
    )
    select id, question_id as "questionId" from removed`);

/** Returns `{ questionId }`, or undefined when the answer does not exist or already has this value. */
export const updateAnswerHidden = (db, answerId, hidden) =>
  db.one(sql`
    with changed as (
      update answers set hidden = ${hidden} where id = ${answerId} and hidden <> ${hidden} returning question_id
    )
    update questions set answer_count = answer_count + ${hidden ? -1 : 1}
    where id = (select question_id from changed)
    returning id as "questionId"`);

/** Returns the new `{ thankCount }`, or undefined when nothing changed. */
export function updateThanks(db, userId, answerId, thanked) {
  const change = thanked
    ? sql`insert into thanks (user_id, answer_id) select ${userId}, id from answers where id = ${answerId} for key share
          on conflict do nothing`
    : sql`delete from thanks where user_id = ${userId} and answer_id = ${answerId}`;
  return db.one(sql`
    with changed as (${change} returning answer_id)
    update answers set thank_count = thank_count + ${thanked ? 1 : -1}
    where id = (select answer_id from changed)
    returning thank_count as "thankCount"`);
}

/** Includes hidden answers. `questionTitle` is null when the question is not visible to `userId`. */
export function listOwnAnswers(db, userId, cursor = MAX_CURSOR) {
  const query = sql`
    select ${ANSWER_COLUMNS}, a.hidden, q.id as "questionId",
           case when ${isQuestionVisible(userId)} then q.title end as "questionTitle"
    from answers a join questions q on q.id = a.question_id
    where a.user_id = ${userId} and a.sequence_number < ${cursor}
    order by a.sequence_number desc`;
  return selectPage(db, query);
}

/** For moderators only: `authorId` is the real author. */
export const describeAnswers = (db, answerIds) =>
  db.all(sql`
    select a.id, a.user_id as "authorId", a.anonymous, a.hidden, a.body as text, a.created_at as "createdAt",
           q.id as "parentId", q.title as "parentTitle"
    from answers a join questions q on q.id = a.question_id
    where a.id = any (${answerIds})`);
