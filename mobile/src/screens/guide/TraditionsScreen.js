import { useTranslation } from 'react-i18next';
import ArticleListPage from '../../components/guide/ArticleListPage.js';

export default function TraditionsScreen() {
  const { t } = useTranslation();
  return <ArticleListPage section="tradition" title={t('guide.sections.traditions')} />;
}
