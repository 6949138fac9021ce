import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

// Kazakhstan moved to UTC+5 in March 2024. Phones with older zone data still put Asia/Almaty at +6, and on some
// Android phones Intl throws, so the offset is given and the zone's name is never used.
const OFFSET = '+05:00';
const OFFSET_MS = getTimezoneOffset(OFFSET);

const wallClock = (instant) => new Date(instant.getTime() + OFFSET_MS).toISOString();

/** '2027-01-07' */
export const todayInAlmaty = (instant) => wallClock(instant).slice(0, 10);

/** '23:30' */
export const timeInAlmaty = (instant) => wallClock(instant).slice(11, 16);

export const instantInAlmaty = (date, time = '00:00') => new Date(`${date}T${time}:00${OFFSET}`);
