import { emailField, formatPhone, phoneField } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { fetchSignInMethods } from '../../api/auth.js';
import Consent from '../../components/auth/Consent.js';
import SkipSignInButton from '../../components/auth/SkipSignInButton.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ErrorText from '../../components/ErrorText.js';
import Segments from '../../components/Segments.js';
import StepScreen from '../../components/StepScreen.js';
import TextField from '../../components/TextField.js';
import { useCore } from '../../context/CoreContext.js';
import { useSessionExpired } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useShared } from '../../hooks/useShared.js';

const METHODS = {
  phone: {
    schema: z.object({ phone: phoneField }),
    input: { inputMode: 'tel', autoComplete: 'tel', placeholder: '+7 701 123 45 67' },
  },
  email: {
    schema: z.object({ email: emailField }),
    input: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  },
};

export default function SignInScreen({ navigation }) {
  const { t, format } = useLocale();
  const { session } = useCore();
  const expired = useSessionExpired();
  const { data: methods = Object.keys(METHODS) } = useShared(['sign-in-methods'], fetchSignInMethods);
  // An expired session's contact is prefilled, because another one would create a second, empty account.
  const { phone, email } = useProfile();
  const [chosen, setChosen] = useState(email ? 'email' : null);
  const method = methods.includes(chosen) ? chosen : methods[0];

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(METHODS[method].schema),
    defaultValues: { phone: phone ? formatPhone(phone) : '', email: email ?? '' },
  });
  const request = useMutation({ mutationFn: session.requestCode });
  const submit = handleSubmit((contact) =>
    request.mutate(contact, { onSuccess: () => navigation.isFocused() && navigation.navigate('Code', { contact }) }),
  );

  return (
    <StepScreen
      step={2}
      title={t('signIn.title')}
      lead={t(expired ? 'signIn.expiredLead' : 'signIn.lead')}
      footer={
        <>
          <Button label={t('signIn.getCode')} busy={request.isPending} onPress={submit} />
          <SkipSignInButton />
        </>
      }
    >
      {methods.length > 1 && (
        <Segments
          label={t('signIn.method')}
          options={methods.map((value) => ({ value, label: t(`signIn.${value}`) }))}
          value={method}
          onChange={setChosen}
        />
      )}
      <Card>
        <TextField
          key={method}
          control={control}
          name={method}
          label={t(`signIn.${method}Label`)}
          onSubmitEditing={submit}
          {...METHODS[method].input}
        />
        <ErrorText text={request.error && format.error(request.error)} />
      </Card>
      <Consent />
    </StepScreen>
  );
}
