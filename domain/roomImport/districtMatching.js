import { DISTRICTS, suggestDistricts } from '../places/districts.js';
import { foldForSearch } from '../text/fold.js';

const GENERIC_WORDS = new Set(['район', 'р-н', 'имени', 'им', 'аудан', 'ауданы', 'district'].map(foldForSearch));

/** Returns 'медеуский' for 'Медеуский р-н' and for 'Алматы, Медеуский район'. */
const toDistrictKey = (text) =>
  foldForSearch(text.split(',').at(-1))
    .split(/[ .]/)
    .filter((word) => !GENERIC_WORDS.has(word))
    .join('')
    .replaceAll('-', '');

function listSpellings({ id, city, name }) {
  if (!name) return [id, city.kk, city.ru];
  return [id, id.slice(id.indexOf('-')), name.kk, name.ru];
}

const DISTRICT_KEYS = DISTRICTS.map((district) => ({ district, keys: listSpellings(district).map(toDistrictKey) }));

/**
 * Returns the district that `text` names in the city around `position`, or else the one with the nearest centre.
 * `isEstimated` is true when the city has several districts and `text` names none of them.
 */
export function matchDistrict(position, text) {
  const [nearest] = suggestDistricts(position);
  const key = toDistrictKey(text);
  const match = DISTRICT_KEYS.find(({ district, keys }) => district.city.ru === nearest.city.ru && keys.includes(key));
  if (match) return { districtId: match.district.id, isEstimated: false };
  return { districtId: nearest.id, isEstimated: nearest.name !== null };
}
