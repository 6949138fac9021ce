import { REVIEW_TEXT_MAX, reviewFields } from '@botam/domain';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import BanNote from '../../components/moderation/BanNote.js';
import StarsField from '../../components/nearby/StarsField.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useRoomEntries } from '../../hooks/useRoomQueries.js';

/** `route.params` has `stars` and `text` when the user has already reviewed the room. */
export default function ReviewScreen({ navigation, route }) {
  const { roomId, roomName, stars = null, text = '' } = route.params;
  const { t } = useLocale();
  const { confirm, toast } = useFeedback();
  const { outbox } = useAccount();
  const { banned, displayName } = useProfile();
  const attempt = useAttempt();
  const { form, dropDraft } = useDraftForm(`review:${roomId}`, reviewFields, { stars, text });
  const failedEntries = useRoomEntries(roomId, ['review', 'reviewDeletion']).filter(({ state }) => state === 'failed');

  async function queueWrite(kind, fields) {
    await outbox.add(kind, { roomId, roomName, ...fields });
    // Retrying an older failed write would overwrite this one.
    for (const { id } of failedEntries) await outbox.discard(id);
    await dropDraft();
    navigation.goBack();
  }

  const handleSubmit = form.handleSubmit(async (fields) => {
    if (await attempt(() => queueWrite('review', fields))) toast(t('reviews.thanks'));
  });

  async function handleDelete() {
    if (await confirm({ title: t('reviews.deleteTitle'), yes: t('common.delete'), destructive: true })) {
      await attempt(() => queueWrite('reviewDeletion'));
    }
  }

  return (
    <Screen
      title={t('reviews.own')}
      footer={<Button label={t('reviews.publish')} disabled={banned} onPress={handleSubmit} />}
    >
      <BanNote />
      <Card title={roomName}>
        <StarsField control={form.control} />
        <TextField
          control={form.control}
          name="text"
          label={t('reviews.textLabel')}
          placeholder={t('reviews.textPlaceholder')}
          hint={t('reviews.signedAs', { name: displayName })}
          limit={REVIEW_TEXT_MAX}
          multiline
        />
      </Card>
      {stars !== null && <Button kind="plain" tone="rose" label={t('reviews.delete')} onPress={handleDelete} />}
    </Screen>
  );
}
