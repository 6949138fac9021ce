/**
 * Merges notices that share a kind, target, source type and read state, such as five unread answers to one question.
 * `notices` is ordered newest first. Each group is its newest notice plus the `ids` of all its members.
 */
export function groupNotices(notices) {
  const groups = new Map();
  for (const notice of notices) {
    const key = [notice.kind, notice.targetId, notice.sourceType, notice.isRead].join(':');
    if (!groups.has(key)) groups.set(key, { ...notice, ids: [] });
    groups.get(key).ids.push(notice.id);
  }
  return [...groups.values()];
}

/** Returns the deep link of a notice's notification. A hidden post has no screen, so it links to the notice list. */
export function getNoticeLink({ kind, targetId }) {
  if (kind === 'answer' || kind === 'reply') return `questions/${targetId}`;
  if (kind === 'room_approved' || kind === 'room_rejected') return `rooms/${targetId}`;
  return 'notices';
}
