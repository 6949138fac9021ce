import { parseQuestionSearch } from '@botam/domain';
import sql, { join } from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';
import { countVisibleAnswers, isQuestionVisible } from '../db/postVisibility.js';
import { selectQuestionColumns } from './questionQueries.js';
import { findNewestSequenceNumber, listBlockKeys, selectSearchMatches } from './searchQueries.js';

const EXCERPT_LENGTH = 160;

function buildConditions(viewerId, { clubId, topic, unanswered, cursor = MAX_CURSOR }) {
  const conditions = [sql`q.sequence_number < ${cursor}`, isQuestionVisible(viewerId)];
  if (clubId) conditions.push(sql`q.club_id = ${clubId}`);
  if (topic) conditions.push(sql`q.topic = ${topic}`);
  // With `= 0` the planner expects almost no matches, and sorts the whole feed instead of scanning it in order.
  if (unanswered) conditions.push(sql`${countVisibleAnswers(viewerId)} < 1`);
  return conditions;
}

const selectFeedItems = (viewerId, source, conditions) => sql`
  select ${selectQuestionColumns(viewerId)}, q.sequence_number as cursor, left(q.body, ${EXCERPT_LENGTH}) as excerpt,
         ${countVisibleAnswers(viewerId)} as "answerCount"
  from ${source}
  where ${join(conditions, ' and ')}
  order by q.sequence_number desc`;

/**
 * The search index returns its matches unordered, so all of them must be read and sorted. To keep them few, the search
 * takes one block of questions at a time, newest first, and stops when the page is full.
 */
async function searchQuestions(db, viewerId, filters, terms) {
  const blockKeys = listBlockKeys(await findNewestSequenceNumber(db, filters.cursor));
  const source = sql`${selectSearchMatches(sql`block_key`, terms, filters)} m join questions q using (sequence_number)`;
  // A lateral join keeps the order of `blockKeys`. An outer `order by` would read every block. The subquery
  // hides the length of the array, which would make PostgreSQL plan the prepared statement again on every call.
  const query = sql`
    select item.* from unnest((select ${blockKeys}::text[])) block_key
    cross join lateral (${selectFeedItems(viewerId, source, buildConditions(viewerId, filters))}) item`;
  return selectPage(db, query);
}

/**
 * Returns a page of questions, newest first. Without `filters.clubId` the feed holds the questions addressed to
 * everyone or to one of the viewer's clubs, and a search covers all clubs.
 */
export function listQuestions(db, viewerId, filters) {
  const terms = parseQuestionSearch(filters.search);
  if (terms.length > 0) return searchQuestions(db, viewerId, filters, terms);
  if (filters.search) return { items: [], nextCursor: null };

  const conditions = buildConditions(viewerId, filters);
  if (!filters.clubId) {
    const viewerClubIds = sql`array(select club_id from memberships where user_id = ${viewerId})`;
    conditions.push(sql`(q.club_id is null or q.club_id = any (${viewerClubIds}))`);
  }
  return selectPage(db, selectFeedItems(viewerId, sql`questions q`, conditions));
}
