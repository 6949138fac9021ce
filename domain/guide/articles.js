import { isWeekWithin } from '../journey/weeks.js';

const UNORDERED = Number.MAX_SAFE_INTEGER;

function listNews(news, { weekKey }) {
  return news
    .filter((article) => !weekKey || isWeekWithin(weekKey, article))
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** Returns the articles of `section` by `order`. News is newest first, and limited to the week of `stage` if any. */
export function listArticles(articles, section, stage) {
  const sectionArticles = articles.filter((article) => article.section === section);
  if (section === 'news') return listNews(sectionArticles, stage);
  return sectionArticles.sort((a, b) => (a.order ?? UNORDERED) - (b.order ?? UNORDERED));
}
