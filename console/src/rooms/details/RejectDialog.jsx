import { LANGUAGES, roomRejectionSchema } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Chip, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useForm } from 'react-hook-form';
import { MESSAGES } from '../../i18n/messages.js';
import ActionDialog from '../components/ActionDialog.jsx';
import RoomTextField from '../components/RoomTextField.jsx';
import { useRoomAction } from './useRoomAction.js';

const PRESET_REASONS = ['notFound', 'notARoom', 'notPublic'];

// The editor does not know the author's language.
const getBilingualReason = (preset) =>
  LANGUAGES.map((language) => MESSAGES[language].rooms.reject.presets[preset].text).join('\n');

export default function RejectDialog({ roomId, onRejected, onClose }) {
  const translate = useTranslate();
  const form = useForm({ resolver: zodResolver(roomRejectionSchema), defaultValues: { reason: '' } });
  const rejection = useRoomAction(roomId, 'reject', onRejected);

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
