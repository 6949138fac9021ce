import { getEntryText, isCallTopicArticle } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { ARTICLE_BADGES, NAME_BADGES, TEXTURE_ICONS } from '../constants/guide.js';
import { formatChecklistProgress } from '../i18n/formatChecklistProgress.js';
import { useLocale } from './useLocale.js';

const LINK_BUILDERS = {
  section: ({ id, icon, tone, screen }, { t }) => ({
    icon,
    tone,
    title: t(`guide.sections.${id}`),
    subtitle: t('guide.section'),
    screen,
  }),
  article: (article, { t, language }) => ({
    ...ARTICLE_BADGES[article.section],
    title: article.title[language],
    subtitle: t(`articles.sections.${article.section}`),
    screen: isCallTopicArticle(article) ? 'WhenToCall' : 'Article',
    params: { key: article.key },
  }),
  recipe: (recipe, { t, language }) => ({
    icon: TEXTURE_ICONS[recipe.texture],
    tone: 'amber',
    title: recipe.title[language],
    subtitle: t('recipes.recipeFromAge', { months: recipe.minAgeMonths }),
    screen: 'Recipe',
    params: { key: recipe.key },
  }),
  name: ({ id, name, sex, meaning }, { t, language }) => ({
    ...NAME_BADGES[sex],
    title: name[language],
    subtitle: meaning[language],
    label: `${name[language]}, ${t(`names.sexes.${sex}`)}, ${meaning[language]}`,
    screen: 'Name',
    params: { id },
  }),
  template: (template, { t, language }) => ({
    icon: 'playlist-plus',
    tone: 'primary',
    title: template.title[language],
    subtitle: t('checklists.template'),
    screen: 'ChecklistTemplate',
    params: { key: template.key },
  }),
  checklist: (checklist, { t, language }) => ({
    icon: 'format-list-checks',
    tone: 'primary',
    title: getEntryText(checklist, language),
    subtitle: formatChecklistProgress(t, checklist),
    screen: 'Checklist',
    params: { id: checklist.id },
  }),
};

/** Returns the props of a Row that opens `item`. `type` is a key of `LINK_BUILDERS`. */
export function useGuideLink({ type, item }) {
  const { navigate } = useNavigation();
  const { screen, params, ...link } = LINK_BUILDERS[type](item, useLocale());
  return { ...link, onPress: () => navigate(screen, params) };
}
