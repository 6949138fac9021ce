import { readableWeeks } from '@botam/domain';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import Screen from '../../components/Screen.js';
import WeekCard from '../../components/today/WeekCard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import WeeksScreen from './WeeksScreen.js';

export default function WeekScreen({ navigation, route }) {
  const { week } = route.params;
  const { t } = useLocale();
  const { weekTitle } = useStageWords();
  const weeks = readableWeeks(useStage());
  // A link, or a stage that has changed under an open screen, can name a week that is not hers to read.
  if (!weeks.includes(week)) return <WeeksScreen navigation={navigation} />;

  function step(by, label) {
    const other = weeks[weeks.indexOf(week) + by];
    return <Button label={t(label)} disabled={!other} onPress={() => navigation.setParams({ week: other })} />;
  }

  return (
    <Screen
      key={week}
      title={weekTitle(week)}
      footer={
        <ButtonRow>
          {step(-1, 'today.earlier')}
          {step(1, 'today.later')}
        </ButtonRow>
      }
    >
      <WeekCard week={week} />
    </Screen>
  );
}
