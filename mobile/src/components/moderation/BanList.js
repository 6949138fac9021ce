import { MINUTE_MS } from '@botam/domain';
import { deleteBan, fetchBans } from '../../api/moderation.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationMutation, useModerationPages } from '../../hooks/useModeration.js';
import { useNow } from '../../hooks/useToday.js';
import Button from '../Button.js';
import Card from '../Card.js';
import { formatUserName } from './formatUserName.js';
import ModerationList from './ModerationList.js';

export default function BanList() {
  const { t, format } = useLocale();
  const { confirm, toast } = useFeedback();
  const { query, items, loadMore } = useModerationPages(['bans'], fetchBans);
  const now = useNow(MINUTE_MS);
  const unban = useModerationMutation(deleteBan, {
    onSuccess: () => toast(t('moderation.results.unban')),
    onError: (error) => toast(format.error(error)),
  });

  async function handleLift(userId, title) {
    const isConfirmed = await confirm({ title, text: t('moderation.bans.liftText'), yes: t('moderation.bans.lift') });
    if (isConfirmed) unban.mutate(userId);
  }

  function renderBan({ item }) {
    const name = formatUserName(item, t);
    const reason = t(`ban.reasons.${item.reason}`);
    const liftLabel = t('moderation.bans.liftFor', { name });
    return (
      <Card title={name} subtitle={`${reason} · ${format.ago(item.bannedAt, now)}`}>
        <Button
          kind="tonal"
          label={t('moderation.bans.lift')}
          spokenLabel={liftLabel}
          busy={unban.isPending && unban.variables === item.id}
          onPress={() => handleLift(item.id, liftLabel)}
        />
      </Card>
    );
  }

  return (
    <ModerationList
      query={query}
      data={items}
      renderItem={renderBan}
      onEndReached={loadMore}
      placeholder={{
        icon: 'account-check',
        title: t('moderation.bans.emptyTitle'),
        text: t('moderation.bans.emptyText'),
      }}
    />
  );
}
