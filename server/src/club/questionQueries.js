import { extractSearchWords } from '@botam/domain';
import sql from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';
import { countVisibleAnswers, isThreadVisible } from '../db/postVisibility.js';
import { selectPostColumns } from './postColumns.js';

const QUESTION_COLUMNS = sql`${selectPostColumns(sql`q`)}, q.title, q.topic, q.club_id as "clubId"`;

export const selectQuestionColumns = (viewerId) =>
  sql`${QUESTION_COLUMNS}, coalesce(q.user_id = ${viewerId}, false) as "isOwn"`;

export const insertQuestion = (db, userId, { id, title, body, topic, clubId, anonymous }, now) =>
  db.run(sql`
    with question as (
      insert into questions (id, user_id, anonymous, club_id, topic, title, body, created_at)
      values (${id}, ${userId}, ${anonymous}, ${clubId}, ${topic}, ${title}, ${body}, ${now})
      on conflict (id) do nothing
      returning sequence_number, club_id, topic
    )
    insert into question_search_entries (sequence_number, club_id, topic, words)
    select sequence_number, club_id, topic, ${extractSearchWords(`${title} ${body}`)} from question`);

/** Returns the question of a thread that `viewerId` may open, or undefined. */
export const findThreadQuestion = (db, viewerId, questionId) =>
  db.one(sql`
    select ${selectQuestionColumns(viewerId)}, q.body, q.deleted
    from questions q
    where q.id = ${questionId} and ${isThreadVisible(viewerId)}`);

/** Includes hidden questions, so that the author can see their state and delete them. */
export function listOwnQuestions(db, userId, cursor = MAX_CURSOR) {
  const query = sql`
    select ${selectQuestionColumns(userId)}, q.sequence_number as cursor, q.hidden,
           ${countVisibleAnswers(userId)} as "answerCount"
    from questions q
    where q.user_id = ${userId} and not q.deleted and q.sequence_number < ${cursor}
    order by q.sequence_number desc`;
  return selectPage(db, query);
}

/** Erases the text of one question of `userId`, or of all of them without `questionId`. Returns `{ id }` rows. */
export const eraseQuestions = (db, userId, questionId = null) =>
  db.all(sql`
    with erased as (
      update questions set deleted = true, title = '', body = '', club_id = null
      where user_id = ${userId} and id = coalesce(${questionId}, id) and not deleted
      returning id, sequence_number
    ), unindexed as (
      delete from question_search_entries where sequence_number in (select sequence_number from erased)
    )
    select id from erased`);

export const updateQuestionHidden = (db, questionId, hidden) =>
  db.run(sql`update questions set hidden = ${hidden} where id = ${questionId}`);

/** For moderators only: `authorId` is the real author. */
export const describeQuestions = (db, questionIds) =>
  db.all(sql`
    select id, user_id as "authorId", anonymous, hidden, title, body as text, created_at as "createdAt"
    from questions
    where id = any (${questionIds}) and not deleted`);
