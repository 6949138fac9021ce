import { obstacleToPublishing, Refusal } from '@botam/domain';
import { publishLatest, withdrawPublished } from '../content/queries.js';
import { assertLatestVersion, assignKey, getItem } from './items.js';

/** Throws a Refusal unless `version` of `item` may be published. Otherwise updates the item's key. */
async function preparePublication(db, kind, item, version) {
  assertLatestVersion(item, version);
  const refusal = obstacleToPublishing(kind, item.data);
  if (refusal) throw refusal;
  await assignKey(db, kind, item.id, item.data);
}

export async function publishItem({ db, user, now, body }, kind, item) {
  await preparePublication(db, kind, item, body.version);
  await publishLatest(db, { kind, ids: [item.id], authorId: user.id, now });
}

/** Publishes those of `body.items` that pass the checks. Returns their ids, and an error for each of the others. */
export async function publishItems({ db, user, now, body }, kind) {
  const published = [];
  const refused = [];
  for (const { id, version } of body.items) {
    try {
      await preparePublication(db, kind, await getItem(db, kind, id), version);
      published.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ id, error: { code: error.code, ...error.details } });
    }
  }
  await publishLatest(db, { kind, ids: published, authorId: user.id, now });
  return { published, refused };
}

export const withdrawItem = ({ db, user, now }, kind, item) =>
  withdrawPublished(db, { kind, id: item.id, authorId: user.id, now });
