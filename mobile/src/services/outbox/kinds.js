import { CLUB_WRITES } from './clubWrites.js';
import { NOTICE_WRITES } from './noticeWrites.js';
import { RECORD_WRITES } from './recordWrites.js';
import { REPORT_WRITES } from './reportWrites.js';
import { ROOM_WRITES } from './roomWrites.js';

/**
 * Everything that the outbox can send. Its title on the waiting screen is the text `writes.<kind>`. A kind has:
 *
 * - `send(http, payload, { ageMs, installId, services })`: makes one request, or throws a Refusal with a 4xx `status`;
 * - `subjects(payload)`: names for the things that it writes to. Writes that share one keep their order;
 *
 * and may have:
 *
 * - `follows`: subjects whose earlier writes go first, although it does not write to them;
 * - `isPrivate`: it never expires;
 * - `neverWaits`: a 429 fails it, where other writes wait their turn;
 * - `settle(payload, account)`: brings the cache up to date, while the entry still shows as 'sent';
 * - `release(payload, services)`: frees what it kept on the phone, once it is sent or discarded;
 * - `preview(payload)`: her own words in it;
 * - `remedies`: for an error code, what her "yes" (the text `remedies.<code>`) adds to the payload.
 */
export const WRITE_KINDS = { ...RECORD_WRITES, ...ROOM_WRITES, ...CLUB_WRITES, ...REPORT_WRITES, ...NOTICE_WRITES };
