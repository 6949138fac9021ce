import Card from '../../components/Card.js';
import BulletList from '../../components/guide/BulletList.js';
import PageTitle from '../../components/guide/PageTitle.js';
import RecipeFacts from '../../components/guide/RecipeFacts.js';
import Markdown from '../../components/Markdown.js';
import Note from '../../components/Note.js';
import Screen from '../../components/Screen.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import { useGuideItem } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function RecipeScreen({ route }) {
  const { t, language, format } = useLocale();
  const recipe = useGuideItem('recipes', route.params.key);
  if (!recipe) return <UnavailablePage kind="recipes" />;

  const { reviewer, credential, date } = recipe.signOff;
  const signOff = t('recipes.signOff', { reviewer, credential: credential[language], date: format.fullDate(date) });

  return (
    <Screen subtitle={t('recipes.recipe')}>
      <PageTitle title={recipe.title[language]} />
      <RecipeFacts recipe={recipe} />
      <Card title={t('recipes.ingredients')}>
        <BulletList texts={recipe.ingredients.map((ingredient) => ingredient[language])} />
      </Card>
      <Card title={t('recipes.steps')}>
        <Markdown text={recipe.steps[language]} />
      </Card>
      <Note icon="stethoscope" tone="primary" text={signOff} />
    </Screen>
  );
}
