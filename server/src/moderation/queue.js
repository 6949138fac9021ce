import { countReasons } from '@botam/domain';
import { deleteReports, findSummary, listOpenSummaries } from './reportQueries.js';
import { describeTargets } from './targets.js';
import { findUsers } from './userQueries.js';

const QUEUE_SIZE = 50;

function buildItem({ authorId, reasons, reportedTexts, ...target }, authors) {
  return {
    ...target,
    author: authors.get(authorId) ?? null,
    reportCount: reasons.length,
    reasons: countReasons(target.type, reasons),
    earlierTexts: reportedTexts.filter((text) => text !== target.text),
  };
}

async function buildItems(db, targets) {
  const authorIds = targets.map(({ authorId }) => authorId);
  const authors = new Map((await findUsers(db, authorIds)).map((author) => [author.id, author]));
  return targets.map((target) => buildItem(target, authors));
}

/** Returns the head of the queue. It has no cursor, because resolved items leave and the next ones move up. */
export async function readQueue(context) {
  const limit = QUEUE_SIZE + 1;
  const targets = [];
  // Reports on deleted posts remain until the next clean-up, so one batch may not fill the queue.
  for (let offset = 0; targets.length < limit; offset += limit) {
    const summaries = await listOpenSummaries(context.db, { offset, limit });
    targets.push(...(await describeTargets(context, summaries)));
    if (summaries.length < limit) break;
  }
  return { items: await buildItems(context.db, targets.slice(0, QUEUE_SIZE)), hasMore: targets.length > QUEUE_SIZE };
}

/** Returns undefined for a post that has never been reported, so that its anonymous author stays unknown. */
export async function findQueueItem(context, reference) {
  const summary = await findSummary(context.db, reference);
  if (!summary) return undefined;
  const [item] = await buildItems(context.db, await describeTargets(context, [summary]));
  return item;
}

/** Deletes the reports on deleted posts, including their copies of the text. */
export async function deleteOrphanedReports(context) {
  const summaries = await listOpenSummaries(context.db, { offset: 0, limit: null });
  const existingIds = new Set((await describeTargets(context, summaries)).map(({ id }) => id));
  for (const summary of summaries) {
    if (!existingIds.has(summary.id)) await deleteReports(context.db, summary);
  }
}
