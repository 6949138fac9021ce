import { emailField } from '@botam/domain';
import { useTranslate } from 'react-admin';
import SignInStep from './SignInStep.jsx';
import { useCodeRequest } from './useCodeRequest.js';

export default function EmailForm({ onSent }) {
  const translate = useTranslate();
  const codeRequest = useCodeRequest();

  return (
    <SignInStep
      lead={translate('signIn.emailLead')}
      label={translate('signIn.email')}
      schema={emailField}
      input={{ type: 'email', autoComplete: 'email' }}
      submitLabel={translate('signIn.getCode')}
      isPending={codeRequest.isPending}
      error={codeRequest.error}
      onSubmit={(email) => codeRequest.mutate(email, { onSuccess: () => onSent(email) })}
    />
  );
}
