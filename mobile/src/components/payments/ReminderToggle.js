import { useLocale } from '../../hooks/useLocale.js';
import { usePaymentReminder } from '../../hooks/usePaymentReminder.js';
import PermissionNote from '../PermissionNote.js';
import ToggleRow from '../ToggleRow.js';

/** Renders nothing when every reminder date of the payment has passed. */
export default function ReminderToggle({ kind, inputs }) {
  const { t, format } = useLocale();
  const { isEnabled, setEnabled, upcomingDates } = usePaymentReminder(kind, inputs);
  if (upcomingDates.length === 0) return null;

  return (
    <>
      <ToggleRow
        title={t('payments.remind')}
        subtitle={upcomingDates.map(format.date).join(', ')}
        checked={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && <PermissionNote />}
    </>
  );
}
