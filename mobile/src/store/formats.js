/**
 * Each stored value carries the number of its format. To change the shape of anything stored, append a step here:
 * `(key, data) => data`, which takes a value of one format to the next.
 */
const UPGRADES = [];

export const seal = (data, upgrades = UPGRADES) => JSON.stringify({ format: upgrades.length + 1, data });

export function unseal(key, text, upgrades = UPGRADES) {
  const { format, data } = JSON.parse(text);
  return upgrades.slice(format - 1).reduce((value, upgrade) => upgrade(key, value), data);
}
