import { fetchReportedTarget } from '../../api/moderation.js';
import DecisionButtons from '../../components/moderation/DecisionButtons.js';
import OfflineNote from '../../components/moderation/OfflineNote.js';
import TargetAuthor from '../../components/moderation/TargetAuthor.js';
import TargetContent from '../../components/moderation/TargetContent.js';
import Note from '../../components/Note.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationQuery } from '../../hooks/useModeration.js';

export default function ReportedPostScreen({ navigation, route }) {
  const { type, id } = route.params;
  const { t } = useLocale();
  const query = useModerationQuery(['target', type, id], (http) => fetchReportedTarget(http, { type, id }));
  const target = query.data;
  const title = t(`report.titles.${type}`);

  // A slow reply can arrive after the moderator has already left this screen.
  function handleDecided() {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (query.error?.code === 'not_found') {
    return (
      <Screen title={title}>
        <Placeholder icon="delete-outline" text={t('errors.not_found')} />
      </Screen>
    );
  }
  if (!target) {
    return (
      <Screen title={title}>
        <QueryState query={query} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      onRefresh={query.refetch}
      footer={<DecisionButtons target={target} onDecided={handleDecided} />}
    >
      <OfflineNote />
      {target.reasons.some(({ reason }) => reason === 'at_risk') && (
        <Note icon="lifebuoy" tone="rose" text={t('moderation.target.riskHint')} />
      )}
      <TargetContent target={target} />
      <TargetAuthor target={target} />
    </Screen>
  );
}
