import { readableWeeks, tickId, weekOrder } from '@botam/domain';
import Card from '../../components/Card.js';
import List from '../../components/List.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import NoWeekCard from '../../components/today/NoWeekCard.js';
import { useLibrary } from '../../hooks/useLibrary.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';

export default function WeeksScreen({ navigation }) {
  const { t, language } = useLocale();
  const { weekTitle } = useStageWords();
  const stage = useStage();
  const cards = useLibrary('cards');
  const ticks = useRecords('ticks');

  function getRowProps(week) {
    const done = tickId(stage.pregnancy.id, week) in ticks;
    const when = ['today.thisWeek', 'today.nextWeek'][weekOrder(week) - weekOrder(stage.weekKey)];
    const action = cards.find(({ key }) => key === week)?.action[language];
    return {
      icon: done ? 'check' : 'calendar-heart',
      tone: (done && 'green') || (when ? 'rose' : 'primary'),
      title: when ? `${weekTitle(week)} · ${t(when)}` : weekTitle(week),
      subtitle: done && action ? `${t('today.actionDone')}: ${action}` : action,
      onPress: () => navigation.navigate('Week', { week }),
    };
  }

  const rows = readableWeeks(stage)
    .reverse()
    .map((week) => ({ id: week, props: getRowProps(week) }));

  return (
    <Screen title={t('today.weeks')} scroll={false}>
      <List
        data={rows}
        empty={<NoWeekCard stage={stage} />}
        renderItem={({ item }) => (
          <Card rows>
            <Row {...item.props} />
          </Card>
        )}
      />
    </Screen>
  );
}
