const splitWords = (text) => text.match(/\s+|\S+/g) ?? [];

function countCommonWords(first, second) {
  const index = first.findIndex((word, wordIndex) => word !== second[wordIndex]);
  return index === -1 ? first.length : index;
}

/** Splits two texts at word boundaries into their common `prefix` and `suffix` and the `removed` and `added` middle. */
export function splitChange(before, after) {
  const beforeWords = splitWords(before);
  const afterWords = splitWords(after);
  const prefixCount = countCommonWords(beforeWords, afterWords);
  const suffixCount = countCommonWords(beforeWords.slice(prefixCount).reverse(), afterWords.slice(prefixCount).reverse());

  return {
    prefix: beforeWords.slice(0, prefixCount).join(''),
    removed: beforeWords.slice(prefixCount, beforeWords.length - suffixCount).join(''),
    added: afterWords.slice(prefixCount, afterWords.length - suffixCount).join(''),
    suffix: beforeWords.slice(beforeWords.length - suffixCount).join(''),
  };
}
