import { districtLabel, DISTRICTS, PLACE_TYPES, ROOM_ACCESS_TYPES } from '@botam/domain';
import { Alert, Button, Card, Stack } from '@mui/material';
import { useLocaleState, useTranslate } from 'react-admin';
import { Link, Navigate, useNavigate } from 'react-router-dom';
import ConfirmButton from '../../components/ConfirmButton.jsx';
import RoomTextField from '../components/RoomTextField.jsx';
import { getRoomPath } from '../paths.js';
import AmenitiesField from './AmenitiesField.jsx';
import HoursField from './HoursField.jsx';
import { useRoomForm } from './useRoomForm.js';

export default function RoomForm({ room }) {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const navigate = useNavigate();
  const { control, hasChanges, correction, removeLocalDraft, handleSubmit } = useRoomForm(room);
  if (correction.isSuccess) return <Navigate to={getRoomPath(room.id)} replace />;

  function handleDiscard() {
    removeLocalDraft();
    navigate(getRoomPath(room.id));
  }

  const buildOptions = (values, group) =>
    values.map((value) => ({ value, label: translate(`rooms.${group}.${value}`) }));
  const districtOptions = DISTRICTS.map(({ id }) => ({ value: id, label: districtLabel(id, language) }));

  return (
    <Card>
      <Stack component="form" noValidate onSubmit={handleSubmit} spacing={3} sx={{ p: 2.5, pt: 3 }}>
        <RoomTextField control={control} name="name" />
        <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2.5}>
          <RoomTextField control={control} name="placeType" options={buildOptions(PLACE_TYPES, 'placeTypes')} />
          <RoomTextField control={control} name="access" options={buildOptions(ROOM_ACCESS_TYPES, 'accessTypes')} />
        </Stack>
        <RoomTextField control={control} name="districtId" options={districtOptions} />
        <RoomTextField control={control} name="address" />
        <RoomTextField control={control} name="position" helperText={translate('rooms.edit.positionHint')} />
        <RoomTextField
          control={control}
          name="directions"
          multiline
          helperText={translate('rooms.edit.directionsHint')}
        />
        <HoursField control={control} />
        <AmenitiesField control={control} />
        {correction.isError && <Alert severity="error">{translate(correction.error.message)}</Alert>}
        <Stack direction="row" spacing={1}>
          <Button type="submit" variant="contained" disabled={correction.isPending}>
            {translate('ra.action.save')}
          </Button>
          {hasChanges ? (
            <ConfirmButton textKey="confirmations.discard" onConfirm={handleDiscard} />
          ) : (
            <Button component={Link} to={getRoomPath(room.id)}>
              {translate('ra.action.cancel')}
            </Button>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
