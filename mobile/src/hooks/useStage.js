import { stageOf } from '@botam/domain';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

export function useStage() {
  const pregnancies = useRecords('pregnancies');
  const babies = useRecords('babies');
  const today = useToday();
  return useMemo(() => stageOf({ pregnancies, babies }, today), [pregnancies, babies, today]);
}
