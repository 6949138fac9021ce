import { babyTextWeek, setActionDone, tickId } from '@botam/domain';
import { useLibrary } from './useLibrary.js';
import { useChange, useRecords } from './useRecords.js';
import { useStage } from './useStage.js';
import { useToday } from './useToday.js';

/** Returns the `card` of `week`, and the `babyText` that fits the baby's corrected age. */
export function useWeek(week) {
  const stage = useStage();
  const cards = useLibrary('cards');
  const articles = useLibrary('articles');

  const findCard = (key) => cards.find((card) => card.key === key);
  const babyWeek = babyTextWeek(stage, week);

  return {
    card: findCard(week),
    babyText: babyWeek ? findCard(babyWeek)?.baby : articles.find(({ section }) => section === 'born_early')?.body,
  };
}

/** Returns `[isDone, setIsDone]` for the action of `week`. */
export function useActionDone(week) {
  const { pregnancy } = useStage();
  const today = useToday();
  const change = useChange();
  const isDone = useRecords('ticks', (ticks) => tickId(pregnancy?.id, week) in ticks);
  return [isDone, (value) => change(setActionDone(pregnancy.id, week, value, today))];
}
