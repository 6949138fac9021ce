/** Sorts versions in ascending order by year, then by edition: '2026.9' precedes '2026.10'. */
export function compareRuleVersions(first, second) {
  const [firstYear, firstEdition] = first.split('.').map(Number);
  const [secondYear, secondEdition] = second.split('.').map(Number);
  return firstYear - secondYear || firstEdition - secondEdition;
}

/** Returns the rule set with the highest version, or undefined when `ruleSets` is empty. */
export const findLatestRuleSet = (ruleSets) =>
  [...ruleSets].sort((a, b) => compareRuleVersions(b.version, a.version))[0];

/** Returns the latest rule set of `year`, else of the newest earlier year, else undefined. */
export const findRuleSet = (ruleSets, year) => findLatestRuleSet(ruleSets.filter((ruleSet) => ruleSet.year <= year));

export const getYear = (dateOrVersion) => Number(dateOrVersion.slice(0, 4));
