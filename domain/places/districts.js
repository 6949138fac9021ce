import * as z from 'zod';
import { foldForSearch } from '../text/fold.js';
import { metresBetween } from './distance.js';
import { DISTRICT_TABLE } from './districtTable.js';

const located = DISTRICT_TABLE.map(([id, lat, lng, cityKk, cityRu, kk, ru]) => ({
  id,
  city: { kk: cityKk, ru: cityRu },
  name: kk ? { kk, ru } : null,
  centre: { lat, lng },
}));

export const OTHER_DISTRICT = {
  id: 'other',
  city: { kk: 'Басқа қала немесе ауыл', ru: 'Другой город или село' },
  name: null,
  centre: null,
};

export const DISTRICTS = [...located, OTHER_DISTRICT];

const byId = new Map(DISTRICTS.map((district) => [district.id, district]));

export const districtId = z.enum([...byId.keys()]);

export const findDistrict = (id) => byId.get(id);

/** Always with the city: Astana and Aktobe each have a district called Almaty. */
export function districtLabel(id, language) {
  const { city, name } = findDistrict(id) ?? OTHER_DISTRICT;
  return name ? `${city[language]}, ${name[language]}` : city[language];
}

/** The districts whose names, in either language, hold every word of `query`. */
export function searchDistricts(query) {
  const words = foldForSearch(query).split(/[\s,]+/);
  return DISTRICTS.filter(({ id }) => {
    const names = foldForSearch(`${districtLabel(id, 'kk')} ${districtLabel(id, 'ru')}`);
    return words.every((word) => names.includes(word));
  });
}

// Enough to reach Medeu and Bostandyk from downtown Almaty, although their centres lie in the foothills.
const SUGGESTIONS = 6;
const SUGGESTION_RANGE_METRES = 40_000;

/** The districts that a point may lie in. Downtown the nearest centre is often the wrong one, so she confirms. */
export function suggestDistricts(point) {
  const near = located
    .map((district) => ({ district, metres: metresBetween(point, district.centre) }))
    .filter(({ metres }) => metres <= SUGGESTION_RANGE_METRES)
    .sort((a, b) => a.metres - b.metres);
  return near.length > 0 ? near.slice(0, SUGGESTIONS).map(({ district }) => district) : [OTHER_DISTRICT];
}
