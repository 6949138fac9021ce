const APPEARANCE_BY_STATUS = {
  planned: { icon: 'calendar-blank-outline', tone: 'primary' },
  upcoming: { icon: 'calendar-blank-outline', tone: 'primary' },
  due: { icon: 'needle', tone: 'rose' },
  late: { icon: 'history', tone: 'amber' },
  unmarked: { icon: 'minus', tone: 'muted' },
  postponed: { icon: 'calendar-arrow-right', tone: 'amber' },
  given: { icon: 'check', tone: 'green' },
};

const DATE_CONFLICT_APPEARANCE = { icon: 'calendar-question', tone: 'amber' };

/** Returns the `{ icon, tone }` of a dose or a visit. */
export const getStatusAppearance = ({ status, hasDateConflict }) =>
  hasDateConflict ? DATE_CONFLICT_APPEARANCE : APPEARANCE_BY_STATUS[status];
