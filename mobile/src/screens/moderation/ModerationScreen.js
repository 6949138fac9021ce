import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BanList from '../../components/moderation/BanList.js';
import LogList from '../../components/moderation/LogList.js';
import QueueList from '../../components/moderation/QueueList.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import Segments from '../../components/Segments.js';
import { GUTTER } from '../../constants/theme.js';
import { useModerationUpdates } from '../../hooks/useModeration.js';
import { useProfile } from '../../hooks/useRecords.js';

const TABS = ['queue', 'bans', 'log'];

export default function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const [tab, setTab] = useState('queue');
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
      <View style={styles.tabs}>
        <Segments
          tabs
          label={t('moderation.title')}
          options={TABS.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'queue' && <QueueList onOpenTarget={handleOpenTarget} />}
      {tab === 'bans' && <BanList />}
      {tab === 'log' && <LogList onOpenTarget={handleOpenTarget} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: GUTTER, paddingTop: 4 },
});
