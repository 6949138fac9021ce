import { useArticles } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import LibraryState from '../LibraryState.js';
import Markdown from '../Markdown.js';
import Note from '../Note.js';

/** Fills the recipes screen until a pediatrician has signed the first recipe. */
export default function FirstFoodsGuide() {
  const { t, language } = useLocale();
  const guides = useArticles('first_foods');

  return (
    <LibraryState kind="articles">
      <Note icon="stethoscope" tone="primary" text={t('recipes.awaitingSignOff')} />
      {guides.map(({ id, title, body }) => (
        <Card key={id} title={title[language]}>
          <Markdown text={body[language]} />
        </Card>
      ))}
    </LibraryState>
  );
}
