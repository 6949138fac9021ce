import { listVisibleCalculations } from '@botam/domain';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

export function useSavedCalculations() {
  const calculations = useRecords('calculations');
  const pregnancies = useRecords('pregnancies');
  const babies = useRecords('babies');
  const today = useToday();
  return useMemo(
    () => listVisibleCalculations({ calculations, pregnancies, babies }, today),
    [calculations, pregnancies, babies, today],
  );
}
