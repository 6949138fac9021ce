import { useFeedback } from '../context/FeedbackContext.js';
import { useAccount, useSessionExpired } from '../hooks/useAccount.js';
import { useAttempt } from '../hooks/useAttempt.js';
import { useLocale } from '../hooks/useLocale.js';
import { WRITE_KINDS } from '../services/outbox/kinds.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import Tag from './Tag.js';

/** How an outbox entry is getting on, and for a failed one why, with Retry and Discard. */
export default function WriteState({ entry: { id, kind, state, error } }) {
  const { t, format } = useLocale();
  const { confirm } = useFeedback();
  const { outbox } = useAccount();
  const expired = useSessionExpired();
  const attempt = useAttempt();

  if (state === 'waiting')
    return <Tag icon="clock-outline" tone="amber" text={t(expired ? 'outbox.needsSignIn' : 'outbox.waiting')} />;
  if (state !== 'failed') return <Tag icon="send" tone="primary" text={t('outbox.sending')} />;

  const remedy = WRITE_KINDS[kind].remedies?.[error.code];

  async function discard() {
    const words = { title: t('outbox.discardTitle'), text: t('outbox.discardText'), yes: t('common.delete') };
    if (await confirm({ ...words, destructive: true })) await attempt(() => outbox.discard(id));
  }

  return (
    <>
      <Tag icon="alert-circle-outline" tone="rose" text={t('outbox.failed')} />
      <AppText variant="caption" tone="muted">
        {format.error(error)}
      </AppText>
      <ButtonRow>
        <Button kind="tonal" tone="rose" label={t('common.delete')} onPress={discard} />
        <Button
          label={t(remedy ? `remedies.${error.code}` : 'common.retry')}
          onPress={() => attempt(() => outbox.retry(id, remedy))}
        />
      </ButtonRow>
    </>
  );
}
