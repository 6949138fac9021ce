import { StyleSheet, View } from 'react-native';
import Ornament from '../../components/art/Ornament.js';
import CallRows from '../../components/CallRows.js';
import Card from '../../components/Card.js';
import ArticleDate from '../../components/guide/ArticleDate.js';
import PageTitle from '../../components/guide/PageTitle.js';
import Markdown from '../../components/Markdown.js';
import Screen from '../../components/Screen.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import { useGuideItem } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function ArticleScreen({ route }) {
  const { t, language } = useLocale();
  const article = useGuideItem('articles', route.params.key);
  if (!article) return <UnavailablePage kind="articles" />;

  return (
    <Screen subtitle={t(`articles.sections.${article.section}`)}>
      {article.date && <ArticleDate date={article.date} />}
      <PageTitle title={article.title[language]} summary={article.summary[language]} />
      <Card>
        {article.section === 'tradition' && (
          <View style={styles.ornament}>
            <Ornament />
          </View>
        )}
        <Markdown text={article.body[language]} />
      </Card>
      {article.section === 'when_to_call' && <CallRows numbers={[103, 112, 111]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ornament: { alignItems: 'center' },
});
