import sql from 'sql-template-tag';

export const insertApprovedText = (db, { type, id, textHash }) =>
  db.run(sql`
    insert into approved_texts (target_type, target_id, text_hash) values (${type}, ${id}, ${textHash})
    on conflict do nothing`);

/** Whether a moderator has restored the target, or dismissed its reports, while it had its current text. */
export async function isTextApproved(db, { type, id, textHash }) {
  const rowCount = await db.run(sql`
    select from approved_texts where target_type = ${type} and target_id = ${id} and text_hash = ${textHash}`);
  return rowCount > 0;
}
