import ArticleListPage from '../../components/guide/ArticleListPage.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function TraditionsScreen() {
  const { t } = useLocale();
  return <ArticleListPage section="tradition" title={t('guide.sections.traditions')} />;
}
