import MonthCalendar from '@botam/mobile/src/components/MonthCalendar.js';
import Sheet from '@botam/mobile/src/components/Sheet.js';
import { useState } from 'react';

export function DatePicker({ title, onDismiss, ...calendar }) {
  const [month, setMonth] = useState(calendar.value.slice(0, 7));

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <MonthCalendar {...calendar} month={month} onMonthChange={setMonth} />
    </Sheet>
  );
}
