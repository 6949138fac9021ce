import { Alert, AlertTitle, Button } from '@mui/material';
import { useState } from 'react';
import { useLocaleState, useNotify, useTranslate } from 'react-admin';
import { formatSignOff } from './formatSignOff.js';
import SignOffDialog from './SignOffDialog.jsx';

export default function SignOffPanel({ item, editor }) {
  const translate = useTranslate();
  const notify = useNotify();
  const [language] = useLocaleState();
  // The version that was on the screen when the dialog opened, or null while it is closed.
  const [versionToSign, setVersionToSign] = useState(null);
  const { signOff } = editor.base.data;

  async function handleOpen() {
    if (await editor.validate()) setVersionToSign(editor.base.version);
    else notify('errors.invalid', { type: 'error' });
  }

  if (editor.hasChanges || !item.id) {
    return (
      <Alert role="status" severity="warning" sx={styles.alert}>
        <AlertTitle>{translate(signOff ? 'signOff.voidedTitle' : 'signOff.missingTitle')}</AlertTitle>
        {translate('signOff.saveFirst')}
      </Alert>
    );
  }
  return (
    <>
      <Alert
        role="status"
        severity={signOff ? 'success' : 'warning'}
        sx={styles.alert}
        action={
          <Button variant={signOff ? 'text' : 'contained'} sx={{ whiteSpace: 'nowrap' }} onClick={handleOpen}>
            {translate(signOff ? 'signOff.replace' : 'signOff.add')}
          </Button>
        }
      >
        <AlertTitle>{translate(signOff ? 'signOff.signedTitle' : 'signOff.missingTitle')}</AlertTitle>
        {signOff ? formatSignOff(translate, language, signOff) : translate('signOff.missingText')}
      </Alert>
      {versionToSign !== null && <SignOffDialog id={item.id} version={versionToSign} onClose={() => setVersionToSign(null)} />}
    </>
  );
}

// A constant height keeps the form from shifting when the first keystroke changes the message.
const styles = { alert: { minHeight: 104, px: 2.5, alignItems: 'center', borderRadius: '20px' } };
