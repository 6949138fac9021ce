import ArticleListPage from '../../components/guide/ArticleListPage.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function NameGuidesScreen() {
  const { t } = useLocale();
  return <ArticleListPage section="name_guide" title={t('names.guides')} />;
}
