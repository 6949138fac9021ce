import { Box, Card, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import Brand from '../layout/Brand.jsx';
import LanguageSwitch from '../layout/LanguageSwitch.jsx';
import PageRoot from '../layout/PageRoot.jsx';
import CodeForm from './CodeForm.jsx';
import EmailForm from './EmailForm.jsx';

export default function SignInPage() {
  const translate = useTranslate();
  const [email, setEmail] = useState(null);

  return (
    <PageRoot>
      <Box component="main" sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', p: 2 }}>
        <Card sx={{ width: '100%', maxWidth: 460, p: 4 }}>
          <Stack spacing={3}>
            <Stack direction="row" sx={{ justifyContent: 'space-between', flexWrap: 'wrap', gap: 2 }}>
              <Brand />
              <LanguageSwitch />
            </Stack>
            <Typography variant="h1">{translate('signIn.title')}</Typography>
            {email ? <CodeForm email={email} onBack={() => setEmail(null)} /> : <EmailForm onSent={setEmail} />}
          </Stack>
        </Card>
      </Box>
    </PageRoot>
  );
}
