import { useGuideLink } from '../../hooks/useGuideLink.js';
import { useLocale } from '../../hooks/useLocale.js';
import Row from '../Row.js';

export default function ArticleRow({ article }) {
  const { language } = useLocale();
  return <Row {...useGuideLink({ type: 'article', item: article })} subtitle={article.summary[language]} />;
}
