import MonthCalendar from '@botam/mobile/src/components/MonthCalendar.js';
import Sheet from '@botam/mobile/src/components/Sheet.js';

export default function DatePicker({ title, onDismiss, ...calendar }) {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <MonthCalendar {...calendar} />
    </Sheet>
  );
}
