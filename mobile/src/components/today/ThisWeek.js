import { unfinishedLastWeek } from '@botam/domain';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords.js';
import ActionTick from './ActionTick.js';
import WeekCard from './WeekCard.js';

export default function ThisWeek({ stage }) {
  const unfinished = useRecords('ticks', (ticks) => unfinishedLastWeek(stage, ticks));
  // Once ticked, last week's line stays for now, so that a slip of the thumb can be taken back.
  const [touched, setTouched] = useState(null);
  const lastWeek = unfinished ?? touched;

  return (
    <WeekCard week={stage.weekKey}>
      {lastWeek && <ActionTick quiet week={lastWeek} onPress={() => setTouched(lastWeek)} />}
    </WeekCard>
  );
}
