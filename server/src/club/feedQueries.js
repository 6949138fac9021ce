import { parseQuestionSearch } from '@botam/domain';
import sql, { join, raw } from 'sql-template-tag';
import { MAX_CURSOR, selectPage } from '../db/cursorPages.js';
import { countVisibleAnswers, isQuestionVisible } from '../db/postVisibility.js';
import { selectQuestionColumns } from './questionQueries.js';

const EXCERPT_LENGTH = 160;
const RECENT_QUESTION_COUNT = 2000;

function buildConditions(viewerId, { clubId, topic, unanswered, cursor = MAX_CURSOR }) {
  const conditions = [sql`q.sequence_number < ${cursor}`, isQuestionVisible(viewerId)];
  if (clubId) conditions.push(sql`q.club_id = ${clubId}`);
  if (topic) conditions.push(sql`q.topic = ${topic}`);
  // With `= 0` the planner expects almost no matches, and sorts the whole feed instead of scanning it in order.
  if (unanswered) conditions.push(sql`${countVisibleAnswers(viewerId)} < 1`);
  return conditions;
}

function selectFeedPage(db, viewerId, source, conditions) {
  const query = sql`
    select ${selectQuestionColumns(viewerId)}, q.sequence_number as cursor, left(q.body, ${EXCERPT_LENGTH}) as excerpt,
           ${countVisibleAnswers(viewerId)} as "answerCount"
    from ${source} q
    where ${join(conditions, ' and ')}
    order by q.sequence_number desc`;
  return selectPage(db, query);
}

/**
 * A frequent word fills the page from the newest questions, and a rare one is cheap in the GIN index. The planner
 * cannot tell the two apart for a prefix query, so they are tried in that order. `offset 0` forces the index plan.
 */
async function searchQuestions(db, viewerId, filters, terms) {
  const tsquery = terms.map(({ text, isPrefix }) => (isPrefix ? `'${text}':*` : `'${text}'`)).join(' & ');
  const isMatch = sql`search_words @@ ${tsquery}::tsquery`;
  const conditions = buildConditions(viewerId, filters);
  // One club is small enough to scan through its own index.
  if (filters.clubId) return selectFeedPage(db, viewerId, sql`questions`, [...conditions, isMatch]);

  const recentQuestions = sql`(
    select * from questions where sequence_number < ${filters.cursor ?? MAX_CURSOR}
    order by sequence_number desc limit ${raw(RECENT_QUESTION_COUNT)})`;
  const recentPage = await selectFeedPage(db, viewerId, recentQuestions, [...conditions, isMatch]);
  if (recentPage.nextCursor !== null) return recentPage;

  return selectFeedPage(db, viewerId, sql`(select * from questions where ${isMatch} offset 0)`, conditions);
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
  return selectFeedPage(db, viewerId, sql`questions`, conditions);
}
