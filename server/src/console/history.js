import { listDifferences } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { findVersion, listEvents, listVersions } from './queries.js';

function getVersionAction({ version, restoredFrom, data }) {
  if (version === 1) return 'created';
  if (restoredFrom) return 'restored';
  return data.signOff ? 'signed' : 'edited';
}

/** Lists an item's versions, publications and withdrawals, newest first. */
export async function listHistory(db, kind, item) {
  const [versions, events] = await Promise.all([listVersions(db, item.id), listEvents(db, item.id)]);

  const versionEntries = versions.map((row, index) => {
    const { data, ...entry } = row;
    const differences = index === 0 ? [] : listDifferences(kind, versions[index - 1].data, data);
    return { ...entry, action: getVersionAction(row), fields: differences.map(({ field }) => field) };
  });
  // The sort is stable, so each version stays before its events.
  return [...versionEntries, ...events].sort((first, second) => first.version - second.version).reverse();
}

/** Returns the `data` of `version` and its `differences` from the version before it. */
export async function getVersion(db, kind, item, version) {
  const { data } = orNotFound(await findVersion(db, item.id, version));
  const previous = await findVersion(db, item.id, version - 1);
  return { version, data, differences: listDifferences(kind, previous?.data ?? {}, data) };
}
