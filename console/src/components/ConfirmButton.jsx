import { Button, Dialog, DialogActions, DialogContent, DialogContentText, DialogTitle } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';

/** A button that calls `onConfirm` after a dialog. `textKey` names a group of texts: `label`, `question` and `text`. */
export default function ConfirmButton({ textKey, onConfirm, ...buttonProps }) {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const label = translate(`${textKey}.label`);
  const handleClose = () => setIsOpen(false);

  function handleConfirm() {
    setIsOpen(false);
    onConfirm();
  }

  return (
    <>
      <Button {...buttonProps} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <Dialog open={isOpen} onClose={handleClose} maxWidth="xs">
        <DialogTitle>{translate(`${textKey}.question`)}</DialogTitle>
        <DialogContent>
          <DialogContentText>{translate(`${textKey}.text`)}</DialogContentText>
        </DialogContent>
        <DialogActions>
          <Button onClick={handleClose}>{translate('ra.action.back')}</Button>
          <Button variant="contained" color={buttonProps.color} onClick={handleConfirm}>
            {label}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
