import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Typography } from '@mui/material';
import { useState } from 'react';
import { useNotify, useTranslate } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import ActionDialog from '../components/ActionDialog.jsx';
import RoomPhoto from './RoomPhoto.jsx';

export default function PhotoDialog({ id, index, onClose }) {
  const translate = useTranslate();
  const notify = useNotify();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    notify('rooms.photos.deleted', { type: 'success' });
    onClose();
  }
  const deletion = useApiMutation(() => api.delete(`/console/room-photos/${id}`), { onSuccess: handleDeleted });

  if (isConfirming) {
    return (
      <ActionDialog
        title={translate('rooms.photos.deleteTitle')}
        confirmLabel={translate('rooms.photos.delete')}
        color="error"
        isPending={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        <Typography color="textSecondary">{translate('rooms.photos.deleteLead')}</Typography>
      </ActionDialog>
    );
  }
  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle>{translate('rooms.photos.number', { number: index + 1 })}</DialogTitle>
      <DialogContent>
        <RoomPhoto id={id} index={index} size="full" sx={{ width: '100%', height: '65vh', objectFit: 'contain' }} />
      </DialogContent>
      <DialogActions sx={{ justifyContent: 'space-between' }}>
        <Button color="error" onClick={() => setIsConfirming(true)}>
          {translate('rooms.photos.delete')}
        </Button>
        <Button variant="contained" onClick={onClose}>
          {translate('ra.action.close')}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
