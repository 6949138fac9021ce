import { LETTERS } from './fold.js';

const anyOf = (words) => `(?:${words.trim().split(/\s+/).join('|')})`;
const word = (pattern) => new RegExp(`(?<![${LETTERS}])${pattern}(?![${LETTERS}])`, 'gi');

// Formula, bottle and teat brands that are no other word. A Cyrillic one may take any case ending.
const LATIN_BRANDS = anyOf(`
  nutrilon nestogen nutrilak similac kabrita frisolac friso bellakt mamako nuppi aptamil enfamil kendamil neocate
  alfar[eé] prenan optipro bibikol mamelle nutricia avent nuk dr\\.?\\s?brown['’]?s chicco pigeon canpol medela`);
const CYRILLIC_BRANDS = anyOf(`
  нутрилон несто[жг]ен нутрилак симилак кабрит фрисо беллакт мамако нуппи аптамил энфамил кендамил неокейт алфаре
  пренан оптипро бибикол мамел[ьяюеи] нутрици(?!о) авент(?!ин|юр) чикко медел(?!ьин)`);
const BRAND = word(`(?:${LATIN_BRANDS}|${CYRILLIC_BRANDS}[${LETTERS}]*)`);

// Brands that are also ordinary words, or makers of other foods. Only their company gives them away.
const AMBIGUOUS_BRAND = word(
  anyOf(`
  nan нан малыш malysh малютк[аиеу] malyutka nanny н[эе]нни hipp хипп humana хумана semper семпер materna матерна
  агуша agusha nestl[eé] нестле danone данон`),
);
const EVERYDAY_WORD = /^(?:нан|малыш|малютк.)$/;
const AFTER_RUSSIAN_FORMULA = /смес(?:ь|и|ью|ей|ям|ями|ях)[ \u00a0]+$/i;
const BEFORE_KAZAKH_FORMULA = /^[ \u00a0]+(?:сүт\s+)?[қк]оспа(?:сы|лары)/i;

const LINK = /(?:https?:\/\/)?(?:[a-z0-9-]{1,63}\.){1,5}[a-z]{2,10}(?:\/[^\s)»"]*)?/gi;
const SHOPS = anyOf(`
  wildberries wb ozon detmir arbuz aliexpress amazon iherb temu flip satu olx magnum europharma biosfera i-teka
  halykmarket jmart market\\.yandex shop store`);
const SHOP_PATHS = anyOf('shop store products? goods catalog katalog cart buy tovary?');
const SHOP_LINK = new RegExp(`(?:^|[/.])${SHOPS}\\.[a-z]|/${SHOP_PATHS}(?![a-z])`, 'i');

function namesBrand({ 0: found, index, input }) {
  const before = input.slice(Math.max(0, index - 20), index).replace(/[*_]/g, '');
  const after = input.slice(index + found.length, index + found.length + 24).replace(/[*_]/g, '');
  // "После смеси малыш спит" is about a baby, but Russian has no "нан" of its own.
  if (EVERYDAY_WORD.test(found)) return found === 'нан' && AFTER_RUSSIAN_FORMULA.test(before);

  const quoted = /[«"“„]$/.test(before) && /^(?:[ -]\d)?[»"”“]/.test(after);
  const latinNan = found === 'NAN' || (/^[Nn]an$/.test(found) && /^[ -]?[1-4]/.test(after));
  return quoted || latinNan || AFTER_RUSSIAN_FORMULA.test(before) || BEFORE_KAZAKH_FORMULA.test(after);
}

/** The formula brands and shop links in `text`, in order, each as `{ kind, text, index }`. */
export function findFormulaPromotion(text) {
  const find = (kind, pattern, confirm = () => true) =>
    [...text.matchAll(pattern)].filter(confirm).map((match) => ({ kind, text: match[0], index: match.index }));

  return [
    ...find('brand', BRAND),
    ...find('brand', AMBIGUOUS_BRAND, namesBrand),
    ...find('shop_link', LINK, ([link]) => SHOP_LINK.test(link)),
  ].sort((a, b) => a.index - b.index);
}
