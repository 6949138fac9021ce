import { hash } from 'node:crypto';
import { POST_TYPES } from '@botam/domain';
import sql from 'sql-template-tag';
import { createNotice, deleteSourceNotices } from '../notices/writes.js';

/** Returns the `reportTargets` entry for `type` (see features.js). */
export const getTargetHooks = ({ features }, type) =>
  features.find(({ reportTargets }) => reportTargets?.[type]).reportTargets[type];

const hashText = ({ title, text }) => hash('sha256', JSON.stringify([title ?? '', text ?? '']));

/**
 * Adds the owning feature's description and a `textHash` to each `{ type, id }` in `references`. Keeps their order, and
 * omits targets that no longer exist.
 */
export async function describeTargets(context, references) {
  const descriptions = new Map();
  for (const type of POST_TYPES) {
    const ids = references.filter((reference) => reference.type === type).map(({ id }) => id);
    if (ids.length === 0) continue;
    for (const row of await getTargetHooks(context, type).describe(context, ids)) {
      descriptions.set(`${type}:${row.id}`, { ...row, textHash: hashText(row) });
    }
  }
  return references
    .filter(({ type, id }) => descriptions.has(`${type}:${id}`))
    .map((reference) => ({ ...reference, ...descriptions.get(`${reference.type}:${reference.id}`) }));
}

/** Serializes reports and decisions on one target until the transaction ends. Returns its description, if it exists. */
export async function lockTarget(context, { type, id }) {
  await context.db.run(sql`select pg_advisory_xact_lock(hashtextextended(${`report:${id}`}, 0))`);
  const [target] = await describeTargets(context, [{ type, id }]);
  return target;
}

export async function hideTarget(context, { type, id, authorId, parentId }) {
  await getTargetHooks(context, type).setHidden(context, id, true);
  await createNotice(context, {
    userId: authorId,
    kind: 'post_hidden',
    targetId: parentId ?? id,
    sourceId: id,
    sourceType: type,
  });
}

export async function restoreTarget(context, { type, id }) {
  await deleteSourceNotices(context, id);
  await getTargetHooks(context, type).setHidden(context, id, false);
}
