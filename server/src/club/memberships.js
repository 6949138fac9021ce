import { Refusal, resolveMemberships, stageOf, todayInAlmaty } from '@botam/domain';
import { readSnapshot } from '../profile/queries.js';
import { listClubIds, replaceMemberships } from './membershipQueries.js';

/** Creates no notice or event, so that leaving a club after a pregnancy ends is not observable. */
export async function syncMemberships({ db, user }, stage) {
  await replaceMemberships(db, user.id, resolveMemberships(stage, await listClubIds(db, user.id)));
}

/** Refuses to leave the automatic month club, and to join a month club that is not one of the user's stage. */
export async function setMembership({ db, user, now }, clubId, joined) {
  const stage = stageOf(await readSnapshot(db, user.id), todayInAlmaty(now));
  const otherClubIds = (await listClubIds(db, user.id)).filter((id) => id !== clubId);
  const clubIds = resolveMemberships(stage, joined ? [...otherClubIds, clubId] : otherClubIds);
  if (clubIds.includes(clubId) !== joined) throw new Refusal('forbidden');
  await replaceMemberships(db, user.id, clubIds);
}
