import { isFollowingWeeks } from '@botam/domain';
import Card from '../../components/Card.js';
import PaymentsRow from '../../components/payments/PaymentsRow.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import SyncNote from '../../components/SyncNote.js';
import BirthRow from '../../components/today/BirthRow.js';
import JourneyBar from '../../components/today/JourneyBar.js';
import NoWeekCard from '../../components/today/NoWeekCard.js';
import ThisWeek from '../../components/today/ThisWeek.js';
import NextVisitRow from '../../components/vaccines/NextVisitRow.js';
import WhenToCallRow from '../../components/WhenToCallRow.js';
import { useCore } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';

export default function TodayScreen({ navigation: { navigate } }) {
  const { t } = useLocale();
  const { sync } = useCore();
  const { stageTitle, stageDetails } = useStageWords();
  const stage = useStage();
  const onJourney = isFollowingWeeks(stage) || stage.complete;

  return (
    <Screen home title={stageTitle(stage) ?? t('tabs.today')} subtitle={stageDetails(stage)} onRefresh={sync}>
      {onJourney && <JourneyBar stage={stage} />}
      <SyncNote />
      <BirthRow stage={stage} />
      {isFollowingWeeks(stage) ? <ThisWeek key={stage.weekKey} stage={stage} /> : <NoWeekCard stage={stage} />}
      <Card rows>
        <PaymentsRow />
        <NextVisitRow />
        <WhenToCallRow />
        {onJourney && (
          <Row
            icon="calendar-month"
            tone="green"
            title={t('today.weeks')}
            subtitle={t('today.weeksHint')}
            onPress={() => navigate('Weeks')}
          />
        )}
      </Card>
    </Screen>
  );
}
