import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import Row from '../Row.js';
import { getStatusAppearance } from './statusAppearance.js';

export default function VisitRow({ baby, visit }) {
  const { t } = useTranslation();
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
