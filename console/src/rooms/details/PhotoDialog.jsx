import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { useNotify, useTranslate } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import ConfirmButton from '../../components/ConfirmButton.jsx';
import RoomPhoto from './RoomPhoto.jsx';

export default function PhotoDialog({ id, index, onClose }) {
  const translate = useTranslate();
  const notify = useNotify();

  function handleDeleted() {
    notify('rooms.photos.delete.done', { type: 'success' });
    onClose();
  }
  const deletion = useApiMutation(() => api.delete(`/console/room-photos/${id}`), { onSuccess: handleDeleted });

  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle>{translate('rooms.photos.number', { number: index + 1 })}</DialogTitle>
      <DialogContent>
        <RoomPhoto id={id} index={index} size="full" sx={{ width: '100%', height: '65vh', objectFit: 'contain' }} />
      </DialogContent>
      <DialogActions sx={{ justifyContent: 'space-between' }}>
        <ConfirmButton
          textKey="rooms.photos.delete"
          color="error"
          disabled={deletion.isPending}
          onConfirm={() => deletion.mutate()}
        />
        <Button variant="contained" onClick={onClose}>
          {translate('ra.action.close')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
