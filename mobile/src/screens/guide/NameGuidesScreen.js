import { useTranslation } from 'react-i18next';
import ArticleListPage from '../../components/guide/ArticleListPage.js';

export default function NameGuidesScreen() {
  const { t } = useTranslation();
  return <ArticleListPage section="name_guide" title={t('names.guides')} />;
}
