import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';

/** Opens the mark form. A dose that was moved to a different day than `visit.date` is not preselected. */
export default function VisitActions({ baby, visit }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { formatTitle } = useVaccineFormat();
  const isGiven = visit.status === 'given';
  const doseIds = visit.doses
    .filter(({ status, date }) => isGiven || (status === visit.status && date === visit.date))
    .map(({ id }) => id);

  const getButtonProps = (label, state) => ({
    label,
    spokenLabel: `${label}: ${formatTitle(visit)}`,
    onPress: () => navigate('MarkDoses', { babyId: baby.id, visitKey: visit.key, doseIds, state }),
  });

  if (isGiven) return <Button {...getButtonProps(t('vaccines.editVisit'), 'given')} />;
  return (
    <ButtonRow>
      <Button {...getButtonProps(t('vaccines.markGiven'), 'given')} />
      <Button kind="tonal" {...getButtonProps(t('vaccines.postpone'), 'postponed')} />
    </ButtonRow>
  );
}
