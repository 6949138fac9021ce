import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import CheckboxCard from '../../components/vaccines/CheckboxCard.js';
import MarkStateCard from '../../components/vaccines/MarkStateCard.js';
import { useDoseMarkForm } from '../../hooks/useDoseMarkForm.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import { useVaccineFormat, useVisit } from '../../hooks/useVaccines.js';

function MarkDosesForm({ baby, visit, doseIds, state, onSaved }) {
  const { t, language } = useLocale();
  const { formatTitle, formatStatus } = useVaccineFormat();
  const { babyName } = useStageWords();
  const stage = useStage();
  const { control, submit } = useDoseMarkForm({ baby, visit, doseIds, state, onSaved });

  const babyOptions = stage.babies.map((sibling) => ({ id: sibling.id, title: babyName(sibling, stage) }));
  const doseOptions = visit.doses.map((dose) => ({
    id: dose.id,
    title: dose.name[language],
    subtitle: dose.isMarked || dose.isShifted ? formatStatus(dose) : dose.abbreviation[language],
  }));

  return (
    <Screen title={formatTitle(visit)} footer={<Button label={t('common.save')} onPress={submit} />}>
      <MarkStateCard control={control} baby={baby} doses={visit.doses} />
      {babyOptions.length > 1 && (
        <CheckboxCard control={control} name="babyIds" title={t('vaccines.form.babies')} options={babyOptions} />
      )}
      <CheckboxCard control={control} name="doseIds" title={t('vaccines.form.doses')} options={doseOptions} />
    </Screen>
  );
}

export default function MarkDosesScreen({ navigation, route }) {
  const { doseIds, state } = route.params;
  const { baby, visit } = useVisit(route.params);
  if (!visit) return <UnavailablePage kind="vaccines" />;

  return (
    <MarkDosesForm baby={baby} visit={visit} doseIds={doseIds} state={state} onSaved={() => navigation.goBack()} />
  );
}
