import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ErrorText from '../../components/ErrorText.js';
import Screen from '../../components/Screen.js';
import ToggleRow from '../../components/ToggleRow.js';
import { useCore } from '../../context/CoreContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function DeleteAccountScreen() {
  const { t, format } = useLocale();
  const { session } = useCore();
  const { confirm, toast } = useFeedback();
  const [erasePosts, setErasePosts] = useState(false);
  const deletion = useMutation({ mutationFn: session.deleteAccount, onSuccess: () => toast(t('deleteAccount.done')) });

  async function remove() {
    const words = {
      title: t('deleteAccount.confirmTitle'),
      text: t('deleteAccount.confirmText'),
      yes: t('common.delete'),
    };
    if (await confirm({ ...words, destructive: true })) deletion.mutate({ erasePosts });
  }

  return (
    <Screen
      title={t('profile.deleteAccount')}
      footer={<Button tone="rose" label={t('profile.deleteAccount')} busy={deletion.isPending} onPress={remove} />}
    >
      <Card>
        <AppText>{t('deleteAccount.text')}</AppText>
        <ToggleRow
          role="checkbox"
          title={t('deleteAccount.erasePosts')}
          checked={erasePosts}
          onChange={setErasePosts}
        />
        <ErrorText text={deletion.error && format.error(deletion.error)} />
      </Card>
    </Screen>
  );
}
