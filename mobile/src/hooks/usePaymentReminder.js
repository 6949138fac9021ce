import {
  buildReminderRequest,
  listMatchingRequests,
  listRequestReminders,
  patchProfile,
  putRecord,
  removeRecord,
} from '@botam/domain';
import { useCore } from '../context/CoreContext.js';
import { useAttempt } from './useAttempt.js';
import { useLibrary } from './useLibrary.js';
import { useChange, useProfile, useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

/** Returns the state of the reminder for one payment `kind`, with the `upcomingDates` on which it would fire. */
export function usePaymentReminder(kind, inputs) {
  const { reminders, services } = useCore();
  const { notifyPayments } = useProfile();
  const change = useChange();
  const attempt = useAttempt();
  const today = useToday();
  const ruleSets = useLibrary('rule-sets');
  const pregnancies = useRecords('pregnancies');
  const babies = useRecords('babies');
  const paymentReminders = useRecords('paymentReminders');

  const context = { records: { pregnancies, babies, paymentReminders }, ruleSets, today };
  const request = buildReminderRequest(kind, inputs, context);
  const storedRequests = listMatchingRequests(request, context);
  const removals = storedRequests.map(({ id }) => removeRecord('paymentReminders', id));
  const isEnabled = notifyPayments && storedRequests.length > 0;

  async function enableReminder() {
    const isSaved = await change(
      removals,
      putRecord('paymentReminders', services.newId(), request),
      patchProfile({ notifyPayments: true }),
    );
    if (isSaved) await attempt(reminders.askPermission);
  }

  return {
    isEnabled,
    setEnabled: (shouldEnable) => (shouldEnable ? enableReminder() : change(removals)),
    upcomingDates: listRequestReminders(isEnabled ? storedRequests[0] : request, context)
      .map(({ date }) => date)
      .filter((date) => date > today),
  };
}
