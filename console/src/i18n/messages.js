import kk from './kk/index.js';
import ru from './ru/index.js';

/** Merges the files by top-level key, so that each feature can add to `errors`, `fields` and `resources`. */
function mergeMessages(files) {
  const messages = {};
  for (const [key, texts] of files.flatMap(Object.entries)) messages[key] = { ...messages[key], ...texts };
  return messages;
}

export const MESSAGES = { kk: mergeMessages(kk), ru: mergeMessages(ru) };
