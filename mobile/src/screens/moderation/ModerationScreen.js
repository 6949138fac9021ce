import BanList from '../../components/moderation/BanList.js';
import LogList from '../../components/moderation/LogList.js';
import QueueList from '../../components/moderation/QueueList.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import TabbedContent from '../../components/TabbedContent.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationUpdates } from '../../hooks/useModeration.js';
import { useProfile } from '../../hooks/useRecords.js';

export default function ModerationScreen({ navigation }) {
  const { t } = useLocale();
  const { role } = useProfile();
  const handleOpenTarget = (type, id) => navigation.navigate('ReportedPost', { type, id });
  useModerationUpdates();

  if (role !== 'moderator') {
    return (
      <Screen title={t('moderation.title')}>
        <Placeholder icon="shield-lock" text={t('moderation.forbidden')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('moderation.title')} scroll={false}>
      <TabbedContent
        label={t('moderation.title')}
        initialValue="queue"
        tabs={[
          { value: 'queue', label: t('moderation.tabs.queue'), content: <QueueList onOpenTarget={handleOpenTarget} /> },
          { value: 'bans', label: t('moderation.tabs.bans'), content: <BanList /> },
          { value: 'log', label: t('moderation.tabs.log'), content: <LogList onOpenTarget={handleOpenTarget} /> },
        ]}
      />
    </Screen>
  );
}
