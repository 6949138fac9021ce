import { splitWeekKey } from '@botam/domain';
import { useLocale } from './useLocale.js';

/** How a stage, a week and a baby are named on screen. */
export function useStageWords() {
  const { t, format } = useLocale();

  function stageTitle(stage) {
    if (stage.kind === 'pregnant' && !stage.outdated) return t('today.week', { week: stage.week });
    if (stage.kind !== 'baby') return null;
    const several = stage.babies.length > 1;
    if (stage.ageDays === 0) return t(several ? 'today.newborns' : 'today.newborn');
    return t(several ? 'today.babies' : 'today.baby', { age: format.span(stage.age) });
  }

  function stageDetails(stage) {
    if (stage.kind === 'pregnant' && !stage.outdated) return format.span(stage.clinicCount);
    const names = stage.babies.flatMap(({ name }) => name || []).join(', ');
    const corrected = stage.corrected && t('today.corrected', { age: format.span(stage.corrected.age) });
    return [names, corrected].filter(Boolean).join('\n') || null;
  }

  function weekTitle(week) {
    const { stage, index } = splitWeekKey(week);
    if (stage === 'preg') return t('today.week', { week: index });
    return index === 0 ? t('today.firstDays') : t('today.baby', { age: format.span({ weeks: index }) });
  }

  /** `baby` is one of the stage's, showing or put away. */
  function babyName(baby, { babies, hiddenBabies }) {
    const ids = [...babies, ...hiddenBabies].map(({ id }) => id).sort();
    return (
      baby.name || (ids.length > 1 ? t('stage.babyNumber', { number: ids.indexOf(baby.id) + 1 }) : t('profile.baby'))
    );
  }

  return { stageTitle, stageDetails, weekTitle, babyName };
}
