import HistoryIcon from '@mui/icons-material/HistoryRounded';
import { Button } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import HistoryDialog from './HistoryDialog.jsx';

export default function HistoryButton(dialogProps) {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button startIcon={<HistoryIcon />} onClick={() => setIsOpen(true)}>
        {translate('history.title')}
      </Button>
      {isOpen && <HistoryDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
