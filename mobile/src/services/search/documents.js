import { findTemplateCopy, getEntryText } from '@botam/domain';

const MARKDOWN_LINK_TARGET = /\]\([^)]*\)/g;

function createDocument(type, item, title, bodyParts) {
  return { id: `${type}:${item.id}`, type, item, title, body: bodyParts.join(' ').replace(MARKDOWN_LINK_TARGET, ' ') };
}

/** Returns one `{ id, type, item, title, body }` document in `language` for everything that the Guide can open. */
export function buildSearchDocuments(content, { t, language }) {
  const { sections, articles, recipes, names, templates, checklists, vaccines } = content;
  const localize = (texts) => texts.map((text) => text[language]);

  const vaccineNames = vaccines.flatMap(({ name, abbreviation }) => localize([name, abbreviation]));
  const listKeywords = ({ id }) => [t(`guide.keywords.${id}`), ...(id === 'vaccinations' ? vaccineNames : [])];
  const listItemTexts = ({ items }) => items.map((item) => getEntryText(item, language));

  return [
    ...sections.map((item) => createDocument('section', item, t(`guide.sections.${item.id}`), listKeywords(item))),
    ...articles.map((item) =>
      createDocument('article', item, item.title[language], localize([item.summary, item.body])),
    ),
    ...recipes.map((item) =>
      createDocument('recipe', item, item.title[language], localize([...item.ingredients, item.steps])),
    ),
    ...names.map((item) => createDocument('name', item, `${item.name.kk} ${item.name.ru}`, localize([item.meaning]))),
    ...checklists.map((item) => createDocument('checklist', item, getEntryText(item, language), listItemTexts(item))),
    ...templates
      .filter((item) => !findTemplateCopy(checklists, item))
      .map((item) => createDocument('template', item, item.title[language], localize([item.summary, ...item.items]))),
  ];
}
