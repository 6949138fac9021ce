import { Alert, FormControlLabel, Radio, RadioGroup, Stack, Typography } from '@mui/material';
import { useId, useState } from 'react';
import { useTranslate } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import ActionDialog from '../components/ActionDialog.jsx';
import RoomStatusTag from '../components/RoomStatusTag.jsx';
import SecondaryText from '../components/SecondaryText.jsx';
import { formatMetres, joinParts } from '../format.js';
import { getRoomPath } from '../paths.js';
import RoomPhoto from './RoomPhoto.jsx';
import { useRoomAction } from './useRoomAction.js';

const isApproved = ({ status }) => status === 'approved';

function RoomChoice({ room, isSelected }) {
  const translate = useTranslate();

  return (
    <Stack
      spacing={1}
      sx={{ px: 2, pt: 0.5, pb: 2, borderRadius: 1, border: 2, borderColor: isSelected ? 'primary.main' : 'divider' }}
    >
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between' }}>
        <FormControlLabel
          value={room.id}
          disabled={!isApproved(room)}
          control={<Radio />}
          label={<Typography sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}>{room.name}</Typography>}
        />
        <RoomStatusTag status={room.status} />
      </Stack>
      <SecondaryText>
        {joinParts(room.address, room.directions, translate('rooms.reviewCount', { smart_count: room.reviewCount }))}
      </SecondaryText>
      {room.photoIds.length > 0 && (
        <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
          {room.photoIds.map((id, index) => (
            <RoomPhoto key={id} id={id} index={index} sx={{ width: 96, height: 72 }} />
          ))}
        </Stack>
      )}
    </Stack>
  );
}

export default function MergeDialog({ room, neighbour, onClose }) {
  const translate = useTranslate();
  const navigate = useNavigate();
  const questionId = useId();
  const rooms = [neighbour, room];
  const [targetId, setTargetId] = useState(() => rooms.find(isApproved).id);
  const duplicate = rooms.find(({ id }) => id !== targetId);

  function handleMerged() {
    onClose();
    navigate(getRoomPath(targetId), { replace: true });
  }
  const merge = useRoomAction(duplicate.id, 'merge', handleMerged);

  return (
    <ActionDialog
      title={translate('rooms.merge.title')}
      confirmLabel={translate('rooms.merge.label')}
      isPending={merge.isPending}
      onConfirm={() => merge.mutate({ targetId })}
      onClose={onClose}
    >
      <Typography id={questionId} color="textSecondary">
        {translate('rooms.merge.question', { distance: formatMetres(neighbour.distanceMetres) })}
      </Typography>
      <RadioGroup
        aria-labelledby={questionId}
        value={targetId}
        onChange={(event, id) => setTargetId(id)}
        sx={{ gap: 1.5 }}
      >
        {rooms.map((choice) => (
          <RoomChoice key={choice.id} room={choice} isSelected={choice.id === targetId} />
        ))}
      </RadioGroup>
      <Alert severity="warning">{translate('rooms.merge.warning', { name: duplicate.name })}</Alert>
    </ActionDialog>
  );
}
