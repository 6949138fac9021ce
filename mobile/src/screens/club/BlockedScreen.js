import { fetchBlocks } from '../../api/club.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconText from '../../components/IconText.js';
import List from '../../components/List.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useClubList } from '../../hooks/useClubList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSend } from '../../hooks/useOutbox.js';

const ICONS = { user: 'account-cancel', thread: 'eye-off' };

export default function BlockedScreen() {
  const { t } = useLocale();
  const { toast } = useFeedback();
  const send = useSend();
  const { query, items } = useClubList('blocks', fetchBlocks);

  async function handleUnblock(block) {
    if (!(await send('block', { ...block, blocked: false }))) return;
    toast(t('club.blocked.unblocked'), { onUndo: () => send('block', { ...block, blocked: true }) });
  }

  function renderBlock({ item }) {
    const title = item.label ?? t('club.thread.unavailableTitle');
    const action = t(`club.blocked.unblock.${item.kind}`);
    return (
      <Card>
        <IconText icon={ICONS[item.kind]} tone="muted" title={title} text={t(`club.blocked.kinds.${item.kind}`)} />
        <Button kind="tonal" label={action} spokenLabel={`${action}, ${title}`} onPress={() => handleUnblock(item)} />
      </Card>
    );
  }

  return (
    <Screen title={t('profile.blocked')} scroll={false}>
      <List
        data={items}
        renderItem={renderBlock}
        onRefresh={query.refetch}
        empty={
          <QueryState query={query}>
            <Placeholder
              icon="account-check"
              tone="green"
              title={t('club.blocked.emptyTitle')}
              text={t('club.blocked.emptyText')}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
