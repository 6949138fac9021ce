import { groupNotices, MINUTE_MS } from '@botam/domain';
import Button from '../../components/Button.js';
import List from '../../components/List.js';
import NoticeRow from '../../components/notices/NoticeRow.js';
import PermissionNote from '../../components/PermissionNote.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import SyncNote from '../../components/SyncNote.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNotices } from '../../hooks/useNotices.js';
import { useSend } from '../../hooks/useOutbox.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useNow } from '../../hooks/useToday.js';

function getRoute({ kind, sourceType, targetId }) {
  if (kind === 'answer' || kind === 'reply') return { name: 'Thread', params: { id: targetId } };
  if (sourceType === 'question' || sourceType === 'answer') return { name: 'MyPosts' };
  if (sourceType === 'review') return { name: 'MyReviews' };
  return { name: 'Room', params: { id: targetId } };
}

export default function NoticesScreen({ navigation }) {
  const { t } = useLocale();
  const { isGuest } = useAccount();
  const { notifyClub } = useProfile();
  const { query, notices } = useNotices();
  const send = useSend();
  const now = useNow(MINUTE_MS);
  const unreadIds = notices.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const markRead = (ids) => send('noticesRead', { ids });

  function handleOpen(group) {
    if (!group.isRead) markRead(group.ids);
    const { name, params } = getRoute(group);
    navigation.navigate(name, params);
  }

  if (isGuest) {
    const action = { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') };
    return (
      <Screen title={t('notices.title')}>
        <Placeholder icon="bell" text={t('notices.guestText')} action={action} />
      </Screen>
    );
  }

  const footer = unreadIds.length > 0 && (
    <Button kind="tonal" icon="check-all" label={t('notices.markAllRead')} onPress={() => markRead(unreadIds)} />
  );

  return (
    <Screen title={t('notices.title')} scroll={false} footer={footer}>
      <List
        data={groupNotices(notices)}
        renderItem={({ item }) => <NoticeRow group={item} now={now} onPress={() => handleOpen(item)} />}
        keyExtractor={({ id }) => String(id)}
        onRefresh={query.refetch}
        header={
          <>
            {query.data && <SyncNote />}
            {notifyClub && <PermissionNote />}
          </>
        }
        empty={
          <QueryState query={query}>
            <Placeholder icon="bell" title={t('notices.emptyTitle')} text={t('notices.emptyText')} />
          </QueryState>
        }
      />
    </Screen>
  );
}
