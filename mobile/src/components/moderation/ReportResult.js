import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOutboxEntries } from '../../hooks/useOutbox.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import CallRows from '../CallRows.js';
import Note from '../Note.js';

/** `entry` is undefined once the outbox has sent and removed it. */
function getStatusNote(entry, targetType, { t, format }) {
  if (!entry || entry.state === 'sent') {
    const text = t(targetType === 'room' ? 'report.roomSent' : 'report.postSent');
    return { icon: 'check-circle-outline', tone: 'green', text };
  }
  if (entry.state === 'failed') return { icon: 'alert-circle-outline', tone: 'rose', text: format.error(entry.error) };
  if (entry.attempts > 0 || entry.state === 'waiting') return { icon: 'clock-outline', text: t('report.queued') };
  return { icon: 'send', tone: 'primary', text: t('report.sending') };
}

/** Follows the report's outbox entry, so that it never claims a delivery that has not happened. */
export default function ReportResult({ entryId, report, onDone }) {
  const locale = useLocale();
  const { t } = locale;
  const [entry] = useOutboxEntries(({ id }) => id === entryId);
  const statusNote = getStatusNote(entry, report.targetType, locale);
  useAnnouncement(statusNote.text);

  return (
    <>
      <Note {...statusNote} />
      {report.reason === 'at_risk' && (
        <>
          <AppText>{t('report.emergency')}</AppText>
          <CallRows numbers={['112', '103', '111']} />
        </>
      )}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
