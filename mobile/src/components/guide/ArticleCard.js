import { isTimely } from '@botam/domain';
import { StyleSheet } from 'react-native';
import { useGuideLink } from '../../hooks/useGuideLink.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Tag from '../Tag.js';
import ArticleDate from './ArticleDate.js';

export default function ArticleCard({ article }) {
  const { t, language } = useLocale();
  const stage = useStage();
  const { title, onPress } = useGuideLink({ type: 'article', item: article });
  const summary = article.summary[language];
  const tag = article.section === 'tradition' && isTimely(article, stage) ? t('guide.timely') : null;

  return (
    <Card label={[title, tag, summary].filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      {tag && <Tag text={tag} tone="rose" />}
      {article.date && <ArticleDate date={article.date} />}
      <AppText variant="subheading">{title}</AppText>
      <AppText tone="muted">{summary}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});
