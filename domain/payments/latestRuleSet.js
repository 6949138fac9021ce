/** '2026.10' is the tenth edition for 2026. */
const editionOf = ({ version }) => Number(version.split('.')[1]);

/** The newest edition of the newest year, or undefined if there is none. */
export const latestRuleSet = (ruleSets) =>
  [...ruleSets].sort((a, b) => b.year - a.year || editionOf(b) - editionOf(a))[0];
