import { getLatestReport, getStatusCooldownSeconds, Refusal } from '@botam/domain';
import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useCore } from '../context/CoreContext.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';
import { useGate } from './useGate.js';
import { useLocale } from './useLocale.js';
import { useRoomEntries } from './useRoomQueries.js';

/** Returns `reportStatus(value)`, the room's `lastReport` including a queued one, and the latest outbox `entry`. */
export function useStatusReport(room, clockOffsetMs = 0) {
  const { services, reportFault } = useCore();
  const { format } = useLocale();
  const { toast } = useFeedback();
  const { outbox } = useAccount();
  const attempt = useAttempt();
  const entries = useRoomEntries(room.id, ['roomStatus']);

  const queuedEntry = entries.findLast(({ state }) => state !== 'failed');
  const queuedReport = queuedEntry && { value: queuedEntry.payload.value, at: queuedEntry.createdAt + clockOffsetMs };

  // The server refuses when another device reported first. The entry keeps its time, so a retry could never succeed.
  const refusedEntry = entries.find(({ error }) => error?.code === 'status_too_soon');
  useEffect(() => {
    if (!refusedEntry) return;
    toast(format.error(refusedEntry.error));
    outbox.discard(refusedEntry.id).catch(reportFault);
  }, [refusedEntry, format, outbox, reportFault, toast]);

  async function queueReport(value) {
    const reportedAt = queuedReport?.at ?? room.ownReportAt;
    const serverNowMs = services.clock.now().getTime() + clockOffsetMs;
    const retryAfter = reportedAt ? getStatusCooldownSeconds(reportedAt, serverNowMs) : 0;
    if (retryAfter > 0) throw new Refusal('status_too_soon', { retryAfter });

    selectionAsync();
    await outbox.add('roomStatus', { roomId: room.id, roomName: room.name, value });
  }

  const reportStatus = useGate(['account'], (value) => attempt(() => queueReport(value)));
  return { reportStatus, lastReport: getLatestReport(room.lastReport, queuedReport), entry: entries.at(-1) };
}
