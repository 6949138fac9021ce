import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { getClubName } from '../../components/club/labels.js';
import QuestionFeed from '../../components/club/QuestionFeed.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMemberships } from '../../hooks/useMemberships.js';

export default function ClubFeedScreen({ navigation, route }) {
  const { clubId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { clubs, automaticClubId, leaveClub } = useMemberships();
  const isMember = clubs.some(({ id }) => id === clubId);

  // The membership can also end while another tab is open: on a stage change or on sign-out.
  useEffect(() => {
    if (!isMember) navigation.dispatch({ ...StackActions.popToTop(), target: navigation.getState().key });
  }, [isMember, navigation]);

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
