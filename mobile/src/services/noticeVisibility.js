const CLUB_KINDS = ['answer', 'reply'];

/** Omits answers and replies when `stageKind` is 'ended', because their threads are about babies. */
export const filterVisibleNotices = (notices, stageKind) =>
  stageKind === 'ended' ? notices.filter(({ kind }) => !CLUB_KINDS.includes(kind)) : notices;
