// Moderation API calls shared by demo data and tests. `target` is `{ type, id }`.

export const postReport = (client, { type, id }, reason = 'other', note) =>
  client.must.post('/reports', { targetType: type, targetId: id, reason, note });

export const getReportedTarget = (moderator, { type, id }) => moderator.must.get(`/moderation/targets/${type}/${id}`);

/** Applies `action` to the target's current text. */
export async function postDecision(moderator, target, action) {
  const { textHash } = await getReportedTarget(moderator, target);
  await moderator.must.post(`/moderation/targets/${target.type}/${target.id}/decisions`, { action, textHash });
}

export const banUser = (moderator, user, reason = 'spam') =>
  moderator.must.put(`/moderation/bans/${user.id}`, { reason });
