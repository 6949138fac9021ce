import { getMonthClubs, isMonthClub, resolveMemberships } from '@botam/domain';
import { fetchClubs } from '../api/club.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useClubList } from './useClubList.js';
import { useLocale } from './useLocale.js';
import { useSend } from './useOutbox.js';
import { useProfile } from './useRecords.js';
import { useStage } from './useStage.js';

/** The month clubs are resolved from the local stage, so they are correct before a stage change reaches the server. */
export function useMemberships() {
  const { t } = useLocale();
  const { toast } = useFeedback();
  const stage = useStage();
  const { districtId } = useProfile();
  const send = useSend();
  const { query, items } = useClubList('clubs', fetchClubs);

  const { automatic, optional } = getMonthClubs(stage);
  const joinedIds = items.map(({ id }) => id);
  const clubIds = resolveMemberships(stage, joinedIds);

  async function setMembership(clubId, joined, toastOptions) {
    const pregnancyId = isMonthClub(clubId) ? stage.pregnancy.id : null;
    const isQueued = await send('membership', { clubId, joined, pregnancyId });
    if (isQueued) toast(t(joined ? 'club.clubs.joined' : 'club.clubs.left'), toastOptions);
    return isQueued;
  }

  return {
    query,
    clubs: clubIds.map((id) => items.find((club) => club.id === id) ?? { id }),
    automaticClubId: automatic,
    suggestedClubIds: [optional, districtId].filter((id) => id && !clubIds.includes(id)),
    joinClub: (clubId) => setMembership(clubId, true),
    leaveClub: (clubId) => setMembership(clubId, false, { onUndo: () => setMembership(clubId, true) }),
  };
}
