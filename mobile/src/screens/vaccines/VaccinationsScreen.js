import { useState } from 'react';
import ChipGroup from '../../components/ChipGroup.js';
import LibraryState from '../../components/LibraryState.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import Segments from '../../components/Segments.js';
import SyncNote from '../../components/SyncNote.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import CatchUpCard from '../../components/vaccines/CatchUpCard.js';
import ScheduleNotes from '../../components/vaccines/ScheduleNotes.js';
import SharePdfButton from '../../components/vaccines/SharePdfButton.js';
import TimelineNote from '../../components/vaccines/TimelineNote.js';
import VisitCalendar from '../../components/vaccines/VisitCalendar.js';
import VisitList from '../../components/vaccines/VisitList.js';
import { useCore } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import { useVaccineTimelines } from '../../hooks/useVaccines.js';

const VIEWS = ['list', 'calendar'];

export default function VaccinationsScreen({ navigation, route }) {
  const { t } = useLocale();
  const { sync } = useCore();
  const { babyName } = useStageWords();
  const stage = useStage();
  const timelines = useVaccineTimelines();
  const [view, setView] = useState('list');

  const timeline = timelines.find((candidate) => candidate.baby?.id === route.params?.babyId) ?? timelines[0];
  if (!timeline) return <UnavailablePage kind="vaccines" />;

  const { baby, visits } = timeline;
  if (visits.length === 0) {
    return (
      <Screen title={t('vaccines.title')} onRefresh={sync}>
        <LibraryState kind="vaccines">
          <Placeholder icon="needle" title={t('vaccines.emptyTitle')} text={t('vaccines.emptyText')} />
        </LibraryState>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('vaccines.title')}
      actions={baby && <SharePdfButton timeline={timeline} babyName={babyName(baby, stage)} />}
      onRefresh={sync}
    >
      <Segments
        tabs
        label={t('vaccines.view')}
        options={VIEWS.map((value) => ({ value, label: t(`vaccines.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {stage.babies.length > 1 && (
        <ChipGroup
          label={t('profile.babies')}
          options={stage.babies.map((sibling) => ({ value: sibling.id, label: babyName(sibling, stage) }))}
          value={baby.id}
          onChange={(babyId) => navigation.setParams({ babyId })}
        />
      )}
      <SyncNote />
      <TimelineNote stage={stage} timeline={timeline} />
      {view === 'list' ? (
        <>
          <CatchUpCard timeline={timeline} timelines={timelines} />
          <VisitList timeline={timeline} />
        </>
      ) : (
        <VisitCalendar timeline={timeline} />
      )}
      <ScheduleNotes stage={stage} />
    </Screen>
  );
}
