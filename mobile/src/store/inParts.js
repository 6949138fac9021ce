// Android cannot read back a value of about 2 MB. At three bytes a character, a part stays under 1 MB.
const PART_LENGTH = 300_000;
const HEADER = /^parts:(\d+)$/;

const partKeys = (key, count) => Array.from({ length: count }, (_, part) => `${key}#${part}`);

function split(text) {
  const parts = [];
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    const cutsAnEmoji = text.codePointAt(start + PART_LENGTH - 1) > 0xffff;
    parts.push(text.slice(start, start + PART_LENGTH + (cutsAnEmoji ? 1 : 0)));
  }
  return parts;
}

/** Texts of any length on an AsyncStorage `backend`. A long one is kept in parts, under keys that begin with its own. */
export function inParts(backend) {
  const partCounts = new Map();

  return {
    async get(key) {
      const text = await backend.getItem(key);
      const count = Number(HEADER.exec(text)?.[1] ?? 0);
      partCounts.set(key, count);
      return count ? (await backend.multiGet(partKeys(key, count))).map(([, part]) => part).join('') : text;
    },

    async set(key, text) {
      const parts = text.length > PART_LENGTH ? split(text) : [];
      const pairs = partKeys(key, parts.length).map((partKey, position) => [partKey, parts[position]]);
      await backend.multiSet([...pairs, [key, parts.length > 0 ? `parts:${parts.length}` : text]]);

      const leftOver = partKeys(key, partCounts.get(key) ?? 0).slice(parts.length);
      partCounts.set(key, parts.length);
      if (leftOver.length > 0) await backend.multiRemove(leftOver);
    },
  };
}
