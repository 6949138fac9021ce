import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getClubName } from '../../components/club/labels.js';
import QuestionFeed from '../../components/club/QuestionFeed.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMemberships } from '../../hooks/useMemberships.js';
import { useStage } from '../../hooks/useStage.js';

export default function ClubFeedScreen({ navigation, route }) {
  const { clubId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { clubs, automaticClubId, leaveClub } = useMemberships();
  const isMember = clubs.some(({ id }) => id === clubId);
  const isEnded = useStage().kind === 'ended';
  const [wasEndedOnMount] = useState(isEnded);
  const shouldClose = !isMember || (isEnded && !wasEndedOnMount);

  // The membership or the pregnancy can end while another tab is open.
  useEffect(() => {
    if (shouldClose) navigation.dispatch({ ...StackActions.popToTop(), target: navigation.getState().key });
  }, [shouldClose, navigation]);

  return (
    <Screen
      title={getClubName(clubId, locale)}
      scroll={false}
      actions={
        clubId !== automaticClubId && (
          <IconButton icon="logout" label={t('club.clubs.leave')} onPress={() => leaveClub(clubId)} />
        )
      }
    >
      <QuestionFeed clubId={clubId} />
    </Screen>
  );
}
