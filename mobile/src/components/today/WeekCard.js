import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useWeek } from '../../hooks/useWeek.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ActionTick from './ActionTick.js';
import MissingCard from './MissingCard.js';
import Passage from './Passage.js';

/** The action comes first, so that it is visible without scrolling. `children` render below it. */
export default function WeekCard({ week, children }) {
  const { t, language } = useLocale();
  const { card, babyText } = useWeek(week);
  if (!card) return <MissingCard />;

  return (
    <>
      <Card style={styles.actions}>
        <ActionTick week={week} />
        {children}
      </Card>
      <Card style={styles.passages}>
        <Passage icon="heart" tone="rose" title={t('today.you')} text={card.mother[language]} />
        {babyText && <Passage icon="baby-face-outline" title={t('today.yourBaby')} text={babyText[language]} />}
      </Card>
      <Card style={styles.word}>
        <AppText variant="caption" tone="muted" level={2}>
          {t('today.word')}
        </AppText>
        <AppText variant="subheading">{`${card.word.kk} · ${card.word.ru}`}</AppText>
        <AppText tone="muted">{card.wordNote[language]}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { padding: 8, gap: 4 },
  passages: { gap: 16 },
  word: { gap: 4 },
});
