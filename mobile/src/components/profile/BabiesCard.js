import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useStageWords } from '../../hooks/useStageWords.js';
import Card from '../Card.js';
import Row from '../Row.js';

export default function BabiesCard({ stage }) {
  const { t } = useLocale();
  const { babyName } = useStageWords();
  const { navigate } = useNavigation();
  if (stage.babies.length === 0) return null;

  return (
    <Card rows title={t(stage.babies.length > 1 ? 'profile.babies' : 'profile.baby')}>
      {stage.babies.map((baby) => (
        <Row
          key={baby.id}
          icon="baby-face-outline"
          tone="rose"
          title={babyName(baby, stage)}
          subtitle={baby.sex === 'unset' ? null : t(`stage.sexes.${baby.sex}`)}
          onPress={() => navigate('Birth')}
        />
      ))}
    </Card>
  );
}
