import { formatOpenMinutes } from '../src/rooms/openMinutes.js';

/** Fills `rooms.open_minutes` from `hours`. It is JavaScript because the parser of opening hours is. */
export async function up({ db }) {
  const { rows } = await db.query("select distinct hours from rooms where hours <> ''");
  const hoursTexts = rows.map(({ hours }) => hours);
  await db.query(
    `update rooms set open_minutes = parsed.open_minutes
     from unnest($1::text[], $2::int4multirange[]) as parsed (hours, open_minutes)
     where rooms.hours = parsed.hours`,
    [hoursTexts, hoursTexts.map(formatOpenMinutes)],
  );
}
