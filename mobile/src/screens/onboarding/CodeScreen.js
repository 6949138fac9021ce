import { formatPhone } from '@botam/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import CodeInput from '../../components/auth/CodeInput.js';
import ResendButton from '../../components/auth/ResendButton.js';
import SkipSignInButton from '../../components/auth/SkipSignInButton.js';
import Button from '../../components/Button.js';
import ErrorText from '../../components/ErrorText.js';
import Spinner from '../../components/Spinner.js';
import StepScreen from '../../components/StepScreen.js';
import { useCore } from '../../context/CoreContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLeaveSignIn } from '../../hooks/useLeaveSignIn.js';
import { useLocale } from '../../hooks/useLocale.js';

const isCodeAtFault = ({ code }) => code === 'code_wrong' || code === 'code_expired';

export default function CodeScreen({ route }) {
  const { contact } = route.params;
  const { t, format } = useLocale();
  const { session, services } = useCore();
  const { toast } = useFeedback();
  const leave = useLeaveSignIn();
  const [sentAt, setSentAt] = useState(() => services.clock.now());
  const [round, setRound] = useState(0);
  const clearDigits = () => setRound((previous) => previous + 1);

  const verify = useMutation({
    mutationFn: (code) => session.signIn(contact, code),
    onSuccess: leave,
    onError: (error) => isCodeAtFault(error) && clearDigits(),
  });
  const resend = useMutation({
    mutationFn: () => session.requestCode(contact),
    onMutate: verify.reset,
    onSuccess() {
      setSentAt(services.clock.now());
      clearDigits();
      toast(t('signIn.resent'));
    },
  });
  const error = verify.error ?? resend.error;

  return (
    <StepScreen
      step={2}
      title={t('signIn.codeTitle')}
      lead={t('signIn.codeLead', { contact: contact.email ?? formatPhone(contact.phone) })}
      footer={<SkipSignInButton />}
    >
      <CodeInput key={round} onFilled={(code) => verify.mutate(code)} />
      {verify.isPending && <Spinner />}
      <ErrorText text={error && format.error(error)} />
      {verify.error && !isCodeAtFault(verify.error) && (
        <Button label={t('common.retry')} onPress={() => verify.mutate(verify.variables)} />
      )}
      <ResendButton sentAt={sentAt} busy={resend.isPending} onPress={() => resend.mutate()} />
    </StepScreen>
  );
}
