// The Russian alphabet is a subsequence of the Kazakh one, so this order serves both languages.
const KAZAKH_ALPHABET = 'аәбвгғдеёжзийкқлмнңоөпрстуұүфхһцчшщъыіьэюя';
const LETTER = new RegExp(`[${KAZAKH_ALPHABET}]`, 'g');
const PRIVATE_USE_START = 0xe000;

/** Maps the letters of `text` to consecutive code points, which sort after spaces, hyphens and Latin letters. */
function getSortKey(text) {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(LETTER, (letter) => String.fromCharCode(PRIVATE_USE_START + KAZAKH_ALPHABET.indexOf(letter)));
}

function compareSortKeys(a, b) {
  if (a.sortKey === b.sortKey) return 0;
  return a.sortKey < b.sortKey ? -1 : 1;
}

/** Returns `items` in Kazakh alphabetical order. Intl.Collator depends on phone data that often lacks Kazakh. */
export function sortAlphabetically(items, getText) {
  return items
    .map((item) => ({ item, sortKey: getSortKey(getText(item)) }))
    .sort(compareSortKeys)
    .map(({ item }) => item);
}
