import { REPORT_NOTE_MAX, REPORT_REASONS, reportSchema } from '@botam/domain';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ErrorText from '../ErrorText.js';
import Note from '../Note.js';
import TextField from '../TextField.js';
import ReasonField from './ReasonField.js';

/** Calls `onQueued({ entryId, report })` once the report is in the outbox. */
export default function ReportForm({ targetType, targetId, onQueued }) {
  const { t, format } = useLocale();
  const { outbox } = useAccount();
  const openLink = useOpenLink();
  const defaults = { targetType, targetId, reason: '', note: '' };
  const { form, dropDraft } = useDraftForm(`report:${targetId}`, reportSchema, defaults);
  const isRoom = targetType === 'room';

  // The error is shown inline, because a toast would be covered by the sheet.
  const { mutate, isPending, error } = useMutation({
    mutationFn: (report) => outbox.add('report', report),
    onSuccess(entryId, report) {
      dropDraft();
      onQueued({ entryId, report });
    },
  });

  const hints = {
    at_risk: (
      <Note
        icon="phone"
        tone="rose"
        text={t('report.emergency')}
        action={t('report.callEmergency')}
        onPress={() => openLink('tel:112')}
      />
    ),
    who_code: <Note text={t('report.whoCodeHint')} />,
  };

  return (
    <>
      <AppText variant="caption" tone="muted">
        {t(isRoom ? 'report.roomLead' : 'report.postLead')}
      </AppText>
      <ReasonField
        control={form.control}
        reasons={REPORT_REASONS[targetType]}
        getTitle={(reason) => t(`report.reasons.${reason}`)}
        hints={hints}
      />
      {isRoom && (
        <TextField
          control={form.control}
          name="note"
          label={t('report.noteLabel')}
          limit={REPORT_NOTE_MAX}
          multiline
          style={styles.note}
        />
      )}
      <ErrorText text={error && format.error(error)} />
      <Button label={t('report.submit')} busy={isPending} onPress={form.handleSubmit((report) => mutate(report))} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
});
