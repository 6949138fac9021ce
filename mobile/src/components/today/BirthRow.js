import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import Row from '../Row.js';

// 37 completed weeks, from which a birth is at term.
const MAX_DAYS_TO_GO = 21;

/** A shortcut to the birth form. Renders nothing before term. */
export default function BirthRow({ stage }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  if (stage.kind !== 'pregnant' || stage.outdated || stage.daysToGo > MAX_DAYS_TO_GO) return null;

  return (
    <Card rows>
      <Row icon="baby-carriage" tone="rose" title={t('profile.enterBirth')} onPress={() => navigate('Birth')} />
    </Card>
  );
}
