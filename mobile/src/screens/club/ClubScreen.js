import { useState } from 'react';
import Steppe from '../../components/art/Steppe.js';
import ClubInvitation from '../../components/club/ClubInvitation.js';
import MyClubs from '../../components/club/MyClubs.js';
import QuestionFeed from '../../components/club/QuestionFeed.js';
import NoticesButton from '../../components/notices/NoticesButton.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import TabbedContent from '../../components/TabbedContent.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';

export default function ClubScreen() {
  const { t } = useLocale();
  const { isGuest } = useAccount();
  const stage = useStage();
  const [hasOptedIn, setHasOptedIn] = useState(false);

  // Other users' questions are about babies, so after a pregnancy ends they are shown only on request.
  if (stage.kind === 'ended' && !hasOptedIn) {
    return (
      <Screen home title={t('tabs.club')} actions={<NoticesButton />}>
        <Placeholder
          art={Steppe}
          title={t('club.paused.title')}
          text={t('club.paused.text')}
          action={{ kind: 'plain', label: t('club.paused.open'), onPress: () => setHasOptedIn(true) }}
        />
      </Screen>
    );
  }
  if (isGuest) return <ClubInvitation home />;

  return (
    <Screen home title={t('tabs.club')} actions={<NoticesButton />} scroll={false}>
      <TabbedContent
        label={t('tabs.club')}
        initialValue="questions"
        tabs={[
          { value: 'clubs', label: t('club.tabs.clubs'), content: <MyClubs /> },
          { value: 'questions', label: t('club.tabs.questions'), content: <QuestionFeed /> },
        ]}
      />
    </Screen>
  );
}
