import diffSequencesModule from 'diff-sequences';

// diff-sequences is a CommonJS module whose function is under `default`.
const diffSequences = diffSequencesModule.default;

// A word includes the spaces before it, so that two unrelated texts do not match on their spaces.
const splitWords = (text) => text.match(/ *\S+|\s/g) ?? [];

/** Returns `{ removed, added, common }` parts: each is a replacement followed by the text that did not change. */
export function diffWords(before, after) {
  const beforeWords = splitWords(before);
  const afterWords = splitWords(after);
  const parts = [];
  let beforeIndex = 0;
  let afterIndex = 0;

  function addPart(commonCount, beforeStart, afterStart) {
    parts.push({
      removed: beforeWords.slice(beforeIndex, beforeStart).join(''),
      added: afterWords.slice(afterIndex, afterStart).join(''),
      common: afterWords.slice(afterStart, afterStart + commonCount).join(''),
    });
    beforeIndex = beforeStart + commonCount;
    afterIndex = afterStart + commonCount;
  }

  const isCommon = (first, second) => beforeWords[first] === afterWords[second];
  diffSequences(beforeWords.length, afterWords.length, isCommon, addPart);
  addPart(0, beforeWords.length, afterWords.length);
  return parts;
}
