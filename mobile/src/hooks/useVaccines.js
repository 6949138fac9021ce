import { buildVaccineTimelines, invertDoseMarkChanges } from '@botam/domain';
import { useMemo } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';
import { createVaccineFormat } from '../i18n/vaccineFormat.js';
import { useLibrary } from './useLibrary.js';
import { useLocale } from './useLocale.js';
import { useChange, useRecords } from './useRecords.js';
import { useStage } from './useStage.js';
import { useToday } from './useToday.js';

export function useVaccineTimelines() {
  const stage = useStage();
  const vaccines = useLibrary('vaccines');
  const vaccineRecords = useRecords('vaccineRecords');
  const today = useToday();
  return useMemo(
    () => buildVaccineTimelines({ stage, vaccines, vaccineRecords, today }),
    [stage, vaccines, vaccineRecords, today],
  );
}

/** Returns `{ baby, visit }`. `visit` is undefined when the baby is hidden or the schedule has no such visit. */
export function useVisit({ babyId, visitKey }) {
  const timelines = useVaccineTimelines();
  const timeline = babyId ? timelines.find(({ baby }) => baby?.id === babyId) : timelines[0];
  return { baby: timeline?.baby, visit: timeline?.visits.find(({ key }) => key === visitKey) };
}

export function useVaccineFormat() {
  const locale = useLocale();
  const today = useToday();
  return useMemo(() => createVaccineFormat({ ...locale, today }), [locale, today]);
}

/** Returns `saveMarks(changes)`, which resolves to whether they were saved and shows a toast with Undo. */
export function useSaveMarks() {
  const { t } = useLocale();
  const { toast } = useFeedback();
  const vaccineRecords = useRecords('vaccineRecords');
  const change = useChange();

  return async (changes) => {
    const undoChanges = invertDoseMarkChanges(changes, vaccineRecords);
    const isSaved = await change(changes);
    if (isSaved) toast(t('vaccines.marksSaved'), { onUndo: () => change(undoChanges) });
    return isSaved;
  };
}
