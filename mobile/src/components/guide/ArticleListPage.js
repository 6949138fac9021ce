import { useCore } from '../../context/CoreContext.js';
import { useArticles } from '../../hooks/useGuide.js';
import List from '../List.js';
import ArticleCard from './ArticleCard.js';
import BabyContentPage from './BabyContentPage.js';
import EmptySection from './EmptySection.js';

export default function ArticleListPage({ section, title, emptyText }) {
  const { sync } = useCore();
  const articles = useArticles(section);

  return (
    <BabyContentPage title={title} scroll={false}>
      <List
        data={articles}
        renderItem={({ item }) => <ArticleCard article={item} />}
        empty={<EmptySection kind="articles" text={emptyText} />}
        onRefresh={sync}
      />
    </BabyContentPage>
  );
}
