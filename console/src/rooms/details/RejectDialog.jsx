import { LANGUAGES, roomRejectionSchema } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Chip, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useBackedUpForm } from '../../drafts/useBackedUpForm.js';
import { MESSAGES } from '../../i18n/messages.js';
import ActionDialog from '../components/ActionDialog.jsx';
import RoomTextField from '../components/RoomTextField.jsx';
import { getRoomPath } from '../paths.js';
import { useRoomAction } from './useRoomAction.js';

const PRESET_REASONS = ['notFound', 'notARoom', 'notPublic'];

// The editor does not know the author's language.
const getBilingualReason = (preset) =>
  LANGUAGES.map((language) => MESSAGES[language].rooms.reject.presets[preset].text).join('\n');

export default function RejectDialog({ roomId, onRejected, onClose }) {
  const translate = useTranslate();
  const { form, removeLocalDraft } = useBackedUpForm({
    route: `${getRoomPath(roomId)}/reject`,
    kind: 'dialog',
    resolver: zodResolver(roomRejectionSchema),
    defaultValues: { reason: '' },
  });

  function handleRejected() {
    removeLocalDraft();
    onRejected();
  }
  const rejection = useRoomAction(roomId, 'reject', handleRejected);

  function handlePresetClick(preset) {
    const reason = `${form.getValues('reason')}\n${getBilingualReason(preset)}`.trim();
    form.setValue('reason', reason, { shouldValidate: true });
  }

  return (
    <ActionDialog
      title={translate('rooms.reject.title')}
      confirmLabel={translate('rooms.reject.label')}
      color="error"
      isPending={rejection.isPending}
      onConfirm={form.handleSubmit((values) => rejection.mutate(values))}
      onClose={onClose}
    >
      <Typography color="textSecondary">{translate('rooms.reject.lead')}</Typography>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
        {PRESET_REASONS.map((preset) => (
          <Chip
            key={preset}
            variant="outlined"
            label={translate(`rooms.reject.presets.${preset}.label`)}
            onClick={() => handlePresetClick(preset)}
          />
        ))}
      </Stack>
      <RoomTextField control={form.control} name="reason" multiline minRows={3} />
    </ActionDialog>
  );
}
