import { Refusal } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { lockVisibleRoom } from './roomQueries.js';

/** Locks the room `params.id` for the current write. Throws unless the user can see it and it has one of `statuses`. */
export async function lockWritableRoom({ db, user, params }, statuses = ['approved']) {
  const { status } = orNotFound(await lockVisibleRoom(db, params.id, user));
  if (!statuses.includes(status)) throw new Refusal(status === 'closed' ? 'room_closed' : 'room_not_approved');
}
