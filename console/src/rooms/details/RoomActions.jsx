import CheckIcon from '@mui/icons-material/CheckRounded';
import EditIcon from '@mui/icons-material/EditRounded';
import { Button, Card, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import { Link, useNavigate } from 'react-router-dom';
import RoomStatusTag from '../components/RoomStatusTag.jsx';
import { PENDING_ROOMS_PATH } from '../paths.js';
import RejectDialog from './RejectDialog.jsx';
import { useRoomAction } from './useRoomAction.js';

function ActionButton({ roomId, action, onSuccess, ...buttonProps }) {
  const translate = useTranslate();
  const mutation = useRoomAction(roomId, action, onSuccess);

  return (
    <Button disabled={mutation.isPending} onClick={() => mutation.mutate()} {...buttonProps}>
      {translate(`rooms.${action}.label`)}
    </Button>
  );
}

export default function RoomActions({ room: { id, status } }) {
  const translate = useTranslate();
  const navigate = useNavigate();
  const [isRejecting, setIsRejecting] = useState(false);
  const handleDecided = () => navigate(PENDING_ROOMS_PATH);

  return (
    <Card
      component={Stack}
      direction="row"
      spacing={1.5}
      sx={{ px: 2.5, py: 2, alignItems: 'center', flexWrap: 'wrap' }}
    >
      <RoomStatusTag status={status} />
      <Typography color="textSecondary" sx={{ flex: '1 1 200px' }}>
        {translate(`rooms.visibility.${status}`)}
      </Typography>
      <Button component={Link} to="edit" variant="outlined" startIcon={<EditIcon />}>
        {translate('rooms.edit.label')}
      </Button>
      {status === 'pending' && (
        <Button variant="outlined" color="error" onClick={() => setIsRejecting(true)}>
          {translate('rooms.reject.label')}
        </Button>
      )}
      {(status === 'pending' || status === 'rejected') && (
        <ActionButton
          roomId={id}
          action="approve"
          variant="contained"
          startIcon={<CheckIcon />}
          onSuccess={handleDecided}
        />
      )}
      {status === 'approved' && <ActionButton roomId={id} action="close" variant="outlined" color="error" />}
      {status === 'closed' && <ActionButton roomId={id} action="reopen" variant="contained" />}
      {isRejecting && <RejectDialog roomId={id} onRejected={handleDecided} onClose={() => setIsRejecting(false)} />}
    </Card>
  );
}
