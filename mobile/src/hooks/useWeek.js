import { babyTextWeek, setActionDone, tickId } from '@botam/domain';
import { useLibrary } from './useLibrary.js';
import { useChange, useRecords } from './useRecords.js';
import { useStage } from './useStage.js';
import { useToday } from './useToday.js';

/** The card of a week as it is for her: with the text that fits her baby, and her tick. */
export function useWeek(week) {
  const stage = useStage();
  const today = useToday();
  const cards = useLibrary('cards');
  const articles = useLibrary('articles');
  const ticks = useRecords('ticks');
  const change = useChange();

  const cardOf = (key) => cards.find((card) => card.key === key);
  const babyWeek = babyTextWeek(stage, week);

  return {
    card: cardOf(week),
    babyText: babyWeek ? cardOf(babyWeek)?.baby : articles.find(({ section }) => section === 'born_early')?.body,
    done: tickId(stage.pregnancy?.id, week) in ticks,
    setDone: (done) => change(setActionDone(stage.pregnancy.id, week, done, today)),
  };
}
