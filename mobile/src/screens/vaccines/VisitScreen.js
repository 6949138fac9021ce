import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import DoseCard from '../../components/vaccines/DoseCard.js';
import VisitActions from '../../components/vaccines/VisitActions.js';
import WhenToCallRow from '../../components/WhenToCallRow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import { useVaccineFormat, useVisit } from '../../hooks/useVaccines.js';

export default function VisitScreen({ navigation: { navigate }, route }) {
  const { t } = useLocale();
  const { formatTitle } = useVaccineFormat();
  const { babyName } = useStageWords();
  const stage = useStage();
  const { baby, visit } = useVisit(route.params);
  if (!visit) return <UnavailablePage kind="vaccines" />;

  // A visit with one dose does not repeat the same action in its card and its footer.
  const hasSeveralDoses = visit.doses.length > 1;
  const hasFooter = baby !== null && (visit.status !== 'given' || hasSeveralDoses);
  const hasMarkButton = (dose) => baby !== null && (dose.isMarked || hasSeveralDoses);

  function openMarkForm({ id, status }) {
    const state = status === 'postponed' ? 'postponed' : 'given';
    navigate('MarkDoses', { babyId: baby.id, visitKey: visit.key, doseIds: [id], state });
  }

  return (
    <Screen
      title={formatTitle(visit)}
      subtitle={stage.babies.length > 1 ? babyName(baby, stage) : null}
      footer={hasFooter && <VisitActions baby={baby} visit={visit} />}
    >
      {visit.doses.map((dose) => (
        <DoseCard key={dose.id} dose={dose} onMark={hasMarkButton(dose) ? () => openMarkForm(dose) : null} />
      ))}
      <Card title={t('vaccines.clinicTitle')}>
        <AppText>{t('vaccines.clinicText')}</AppText>
      </Card>
      <Card rows>
        <WhenToCallRow />
      </Card>
    </Screen>
  );
}
