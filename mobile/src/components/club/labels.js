import { districtLabel, isMonthClub } from '@botam/domain';

/** `locale` is the result of `useLocale`. */
export const getClubName = (clubId, { t, format, language }) =>
  isMonthClub(clubId) ? t('club.monthClub', { month: format.month(clubId) }) : districtLabel(clubId, language);

export function getAuthorName({ anonymous, authorName }, t) {
  if (anonymous) return t('club.author');
  return authorName ?? t('club.deletedUser');
}
