import { sessionRequestSchema } from '@botam/domain';
import { Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useLocaleState, useLogin, useNotify, useTranslate } from 'react-admin';
import SignInStep from './SignInStep.jsx';
import { useCodeRequest } from './useCodeRequest.js';

export default function CodeForm({ email, onBack }) {
  const translate = useTranslate();
  const notify = useNotify();
  const login = useLogin();
  const [language] = useLocaleState();
  const codeRequest = useCodeRequest();
  const signIn = useMutation({ mutationFn: (code) => login({ email, code, language }) });

  function handleResend() {
    signIn.reset();
    codeRequest.mutate(email, { onSuccess: () => notify('signIn.resent') });
  }

  return (
    <SignInStep
      lead={translate('signIn.codeLead', { email })}
      label={translate('signIn.code')}
      schema={sessionRequestSchema.shape.code}
      input={{ inputMode: 'numeric', autoComplete: 'one-time-code' }}
      submitLabel={translate('ra.auth.sign_in')}
      isPending={signIn.isPending}
      error={signIn.error ?? codeRequest.error}
      onSubmit={signIn.mutate}
    >
      <Stack direction="row" sx={{ justifyContent: 'space-between', flexWrap: 'wrap' }}>
        <Button onClick={onBack}>{translate('signIn.changeEmail')}</Button>
        <Button onClick={handleResend} loading={codeRequest.isPending}>
          {translate('signIn.resend')}
        </Button>
      </Stack>
    </SignInStep>
  );
}
