import { BAN_REASONS, banSchema } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { putBan } from '../../api/moderation.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationMutation } from '../../hooks/useModeration.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ErrorText from '../ErrorText.js';
import Sheet from '../Sheet.js';
import { formatUserName } from './formatUserName.js';
import ReasonField from './ReasonField.js';

const resolver = zodResolver(banSchema);

export default function BanSheet({ user, onDismiss }) {
  const { t, format } = useLocale();
  const { toast } = useFeedback();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { reason: '' } });
  const ban = useModerationMutation((http, reason) => putBan(http, user.id, reason), {
    onSuccess() {
      onDismiss();
      toast(t('moderation.results.ban'));
    },
  });

  return (
    <Sheet title={t('moderation.bans.addFor', { name: formatUserName(user, t) })} onDismiss={onDismiss}>
      <AppText variant="caption" tone="muted">
        {t('moderation.bans.lead')}
      </AppText>
      <ReasonField control={control} reasons={BAN_REASONS} getTitle={(reason) => t(`ban.reasons.${reason}`)} />
      <ErrorText text={ban.error && format.error(ban.error)} />
      <Button
        tone="rose"
        label={t('moderation.bans.add')}
        busy={ban.isPending}
        onPress={handleSubmit(({ reason }) => ban.mutate(reason))}
      />
    </Sheet>
  );
}
