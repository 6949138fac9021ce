import { findNextVaccination } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import { useToday } from '../../hooks/useToday.js';
import { useVaccineFormat, useVaccineTimelines } from '../../hooks/useVaccines.js';
import Row from '../Row.js';

/** The next visit of any baby. It names the baby only when the siblings do not share that visit. */
export default function NextVisitRow() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { formatTitle, formatStatus } = useVaccineFormat();
  const { babyName } = useStageWords();
  const stage = useStage();
  const today = useToday();
  const timelines = useVaccineTimelines();
  if (timelines.length === 0) return null;

  const allVisits = timelines.flatMap(({ baby, visits }) => visits.map((visit) => ({ ...visit, baby })));
  const next = findNextVaccination(allVisits, today);
  const rowProps = { icon: 'needle', onPress: () => navigate('Vaccinations', { babyId: next?.baby?.id }) };

  if (!next?.date) {
    const isComplete = allVisits.some(({ age }) => age) && allVisits.every(({ status }) => status === 'given');
    const subtitle = t(isComplete ? 'vaccines.allGiven' : 'vaccines.rowHint');
    return <Row {...rowProps} title={t('vaccines.title')} subtitle={subtitle} />;
  }

  const sharedVisits = allVisits.filter(
    ({ key, status, date }) => key === next.key && status === next.status && date === next.date,
  );
  const names = sharedVisits.length < timelines.length ? sharedVisits.map(({ baby }) => babyName(baby, stage)) : [];
  return <Row {...rowProps} title={formatTitle(next)} subtitle={[...names, formatStatus(next)].join(' · ')} />;
}
