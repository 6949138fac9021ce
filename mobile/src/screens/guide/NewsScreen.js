import ArticleListPage from '../../components/guide/ArticleListPage.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function NewsScreen() {
  const { t } = useLocale();
  return <ArticleListPage section="news" title={t('guide.sections.news')} emptyText={t('articles.noNews')} />;
}
