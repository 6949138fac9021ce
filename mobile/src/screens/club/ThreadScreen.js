import ClubInvitation from '../../components/club/ClubInvitation.js';
import Thread from '../../components/club/Thread.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMarkNoticesRead } from '../../hooks/useMarkNoticesRead.js';
import { useThread } from '../../hooks/useThread.js';

function ThreadLoader({ questionId }) {
  const { t } = useLocale();
  const thread = useThread(questionId);
  useMarkNoticesRead(questionId);
  if (thread.question) return <Thread {...thread} />;

  return (
    <Screen title={t('club.thread.title')}>
      <QueryState query={thread.query}>
        <Placeholder
          icon="message-off-outline"
          title={t('club.thread.unavailableTitle')}
          text={t('club.thread.unavailableText')}
        />
      </QueryState>
    </Screen>
  );
}

export default function ThreadScreen({ route }) {
  const { id } = route.params;
  const account = useAccount();
  return account.isGuest ? <ClubInvitation /> : <ThreadLoader key={`${account.id}:${id}`} questionId={id} />;
}
