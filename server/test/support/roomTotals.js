import sql from 'sql-template-tag';

export const readStoredTotals = async (db) => ({
  rooms: await db.all(sql`select * from room_counts where room_count <> 0 order by status, district_id`),
  problems: await db.all(sql`select * from room_problem_counts where problem_count <> 0 order by state`),
});

export const recountTotals = async (db) => ({
  rooms: await db.all(sql`
    select status, district_id, count(*)::int as room_count from rooms
    group by status, district_id order by status, district_id`),
  problems: await db.all(sql`
    select state, count(*)::int as problem_count from reports p join rooms r on r.id = p.target_id
    where target_type = 'room' group by state order by state`),
});
