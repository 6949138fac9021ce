import { hash } from 'node:crypto';
import sql from 'sql-template-tag';
import { createNotice, deleteNotices } from '../notices/createNotice.js';

/** Returns the `reportTargets` entry for `type` (see features.js). */
export const getTargetHooks = ({ features }, type) =>
  features.find(({ reportTargets }) => reportTargets?.[type]).reportTargets[type];

/**
 * Serializes reports and decisions on one target until the transaction ends. Returns its description with `type` and
 * `textHash`, or undefined when it does not exist.
 */
export async function lockTarget(context, type, id) {
  await context.db.run(sql`select pg_advisory_xact_lock(hashtextextended(${`report:${id}`}, 0))`);
  const [target] = await getTargetHooks(context, type).describe(context, [id]);
  if (!target) return undefined;
  return { ...target, type, textHash: hash('sha256', `${target.title ?? ''}\n${target.text ?? ''}`, 'buffer') };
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
  await deleteNotices(context, { sourceId: id });
  await getTargetHooks(context, type).setHidden(context, id, false);
}
