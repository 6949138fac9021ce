import sql, { join } from 'sql-template-tag';
import { MAX_CURSOR } from '../db/cursorPages.js';
import { hasAllKeys } from '../db/searchKeys.js';

// The same as in the SQL function `list_block_keys`.
const BLOCK_SIZES = Array.from({ length: 12 }, (_, level) => 512 << level);
// A block is at most this many times as large as all newer blocks together.
const MAX_BLOCK_GROWTH = 2;

/** Divides the sequence numbers up to `newest` into growing blocks, and returns their keys, newest first. */
export function listBlockKeys(newest) {
  const [minSize] = BLOCK_SIZES;
  const rangeEnd = (Math.floor(newest / minSize) + 1) * minSize;
  const keys = [];
  let blockEnd = rangeEnd;
  while (blockEnd > 0) {
    const maxSize = Math.max(minSize, MAX_BLOCK_GROWTH * (rangeEnd - blockEnd));
    const blockSize = BLOCK_SIZES.findLast((size) => size <= maxSize && blockEnd % size === 0);
    blockEnd -= blockSize;
    keys.push(`${blockSize}:${blockEnd / blockSize}`);
  }
  return keys;
}

/** Returns the sequence number of the newest searchable question before `cursor`, or 0 when there is none. */
export async function findNewestSequenceNumber(db, cursor = MAX_CURSOR) {
  const { newest } = await db.one(sql`
    select coalesce(max(sequence_number), 0) as newest from question_search_entries where sequence_number < ${cursor}`);
  return newest;
}

/** A subquery for the `sequence_number` of each question in the block `blockKey` that matches all `terms`. */
export function selectSearchMatches(blockKey, terms, { clubId, topic }) {
  const conditions = [
    hasAllKeys(sql`list_block_keys(sequence_number)`, sql`array[${blockKey}]`),
    hasAllKeys(sql`list_prefixes(words)`, terms),
  ];
  if (clubId) conditions.push(hasAllKeys(sql`array[club_id]`, [clubId]));
  if (topic) conditions.push(hasAllKeys(sql`array[topic]`, [topic]));

  // Sorting before the join lets the outer query stop reading questions when its page is full.
  return sql`(
    select sequence_number from question_search_entries where ${join(conditions, ' and ')}
    order by sequence_number desc)`;
}
