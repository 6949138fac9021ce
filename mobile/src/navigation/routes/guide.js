import ArticleScreen from '../../screens/guide/ArticleScreen.js';
import ChecklistScreen from '../../screens/guide/ChecklistScreen.js';
import ChecklistsScreen from '../../screens/guide/ChecklistsScreen.js';
import ChecklistTemplateScreen from '../../screens/guide/ChecklistTemplateScreen.js';
import GuideScreen from '../../screens/guide/GuideScreen.js';
import NameGuidesScreen from '../../screens/guide/NameGuidesScreen.js';
import NameScreen from '../../screens/guide/NameScreen.js';
import NamesScreen from '../../screens/guide/NamesScreen.js';
import NewsScreen from '../../screens/guide/NewsScreen.js';
import RecipeScreen from '../../screens/guide/RecipeScreen.js';
import RecipesScreen from '../../screens/guide/RecipesScreen.js';
import TraditionsScreen from '../../screens/guide/TraditionsScreen.js';
import WhenToCallScreen from '../../screens/guide/WhenToCallScreen.js';

export default [
  { name: 'Guide', screen: () => GuideScreen, path: 'guide', tab: 'Guide' },
  { name: 'Traditions', screen: () => TraditionsScreen, path: 'traditions', tab: 'Guide' },
  { name: 'News', screen: () => NewsScreen, path: 'news', tab: 'Guide' },
  { name: 'NameGuides', screen: () => NameGuidesScreen, path: 'name-guides', tab: 'Guide' },
  { name: 'Article', screen: () => ArticleScreen, path: 'articles/:key', tab: 'Guide' },
  { name: 'WhenToCall', screen: () => WhenToCallScreen, path: 'when-to-call', tab: 'Guide' },
  { name: 'Recipes', screen: () => RecipesScreen, path: 'recipes', tab: 'Guide' },
  { name: 'Recipe', screen: () => RecipeScreen, path: 'recipes/:key', tab: 'Guide' },
  { name: 'Names', screen: () => NamesScreen, path: 'names', tab: 'Guide' },
  { name: 'Name', screen: () => NameScreen, path: 'names/:id', tab: 'Guide' },
  { name: 'Checklists', screen: () => ChecklistsScreen, path: 'checklists', tab: 'Guide' },
  // Checklist covers the tab bar to leave room for its input. It replaces ChecklistTemplate, so both share a stack.
  { name: 'ChecklistTemplate', screen: () => ChecklistTemplateScreen, path: 'checklist-templates/:key' },
  { name: 'Checklist', screen: () => ChecklistScreen, path: 'checklists/:id' },
];
