import { useTranslation } from 'react-i18next';
import ArticleListPage from '../../components/guide/ArticleListPage.js';

export default function NewsScreen() {
  const { t } = useTranslation();
  return <ArticleListPage section="news" title={t('guide.sections.news')} emptyText={t('articles.noNews')} />;
}
