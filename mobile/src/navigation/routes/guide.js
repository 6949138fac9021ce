export default [
  { name: 'Guide', screen: () => require('../../screens/guide/GuideScreen.js').default, path: 'guide', tab: 'Guide' },
  {
    name: 'Traditions',
    screen: () => require('../../screens/guide/TraditionsScreen.js').default,
    path: 'traditions',
    tab: 'Guide',
  },
  { name: 'News', screen: () => require('../../screens/guide/NewsScreen.js').default, path: 'news', tab: 'Guide' },
  {
    name: 'NameGuides',
    screen: () => require('../../screens/guide/NameGuidesScreen.js').default,
    path: 'name-guides',
    tab: 'Guide',
  },
  {
    name: 'Article',
    screen: () => require('../../screens/guide/ArticleScreen.js').default,
    path: 'articles/:key',
    tab: 'Guide',
  },
  {
    name: 'WhenToCall',
    screen: () => require('../../screens/guide/WhenToCallScreen.js').default,
    path: 'when-to-call',
    tab: 'Guide',
  },
  {
    name: 'Recipes',
    screen: () => require('../../screens/guide/RecipesScreen.js').default,
    path: 'recipes',
    tab: 'Guide',
  },
  {
    name: 'Recipe',
    screen: () => require('../../screens/guide/RecipeScreen.js').default,
    path: 'recipes/:key',
    tab: 'Guide',
  },
  { name: 'Names', screen: () => require('../../screens/guide/NamesScreen.js').default, path: 'names', tab: 'Guide' },
  { name: 'Name', screen: () => require('../../screens/guide/NameScreen.js').default, path: 'names/:id', tab: 'Guide' },
  {
    name: 'Checklists',
    screen: () => require('../../screens/guide/ChecklistsScreen.js').default,
    path: 'checklists',
    tab: 'Guide',
  },
  // Checklist covers the tab bar to leave room for its input. It replaces ChecklistTemplate, so both share a stack.
  {
    name: 'ChecklistTemplate',
    screen: () => require('../../screens/guide/ChecklistTemplateScreen.js').default,
    path: 'checklist-templates/:key',
  },
  {
    name: 'Checklist',
    screen: () => require('../../screens/guide/ChecklistScreen.js').default,
    path: 'checklists/:id',
  },
];
