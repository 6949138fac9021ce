import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import Row from '../Row.js';
import { getStatusAppearance } from './statusAppearance.js';

export default function VisitRow({ baby, visit }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { formatAge, formatStatus } = useVaccineFormat();

  const total = visit.doses.length;
  const given = visit.doses.filter(({ status }) => status === 'given').length;
  const lines = [formatStatus(visit)];
  if (given > 0 && given < total) lines.push(t('vaccines.givenCount', { given, total }));

  return (
    <Row
      {...getStatusAppearance(visit)}
      title={formatAge(visit)}
      subtitle={lines.join('\n')}
      onPress={() => navigate('Visit', { babyId: baby?.id, visitKey: visit.key })}
    />
  );
}
