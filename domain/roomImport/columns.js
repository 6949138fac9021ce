import { AMENITY_SPELLINGS } from './cellValues.js';
import { createFileError } from './importFile.js';
import { createKeywordLookup } from './keywords.js';

/** The header is searched for in this many rows, since title rows can precede it. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const findColumnKeyword = createKeywordLookup({
  name: 'название, наименование, название места, название комнаты, имя, атауы, атау, аты, title, room name',
  lat: 'широта, ендік, ендігі, latitude',
  lng: 'долгота, бойлық, бойлығы, lon, long, longitude',
  position: 'координаты, координаттар, координаттары, coordinates',
  placeType: 'тип места, тип, категория, орын түрі, түрі, санат, type, category',
  districtId: 'район, аудан, ауданы, district',
  address: 'адрес, мекенжай, мекенжайы',
  floor: 'этаж, қабат, қабаты',
  directions: 'как найти, как пройти, ориентир, қалай табуға болады, қалай табу, бағдар, how to find, how to find it',
  hours: `часы работы, время работы, режим работы, график работы, график, часы, жұмыс уақыты, жұмыс кестесі,
    opening hours, working hours`,
  access: 'вход, доступ, кіру, кіру тәртібі',
  amenities: 'удобства, оснащение, что есть, жабдықтар, жабдық, қолайлылықтар, не бар, facilities',
  ...AMENITY_SPELLINGS,
});

/** Returns the column that a header cell names, or undefined. A remark in brackets is ignored. */
const findColumn = (cell) => findColumnKeyword(cell.slice(0, 100).replace(/[([][^]*/, ''));

export const countKnownColumns = (cells) => new Set(cells.map(findColumn).filter(Boolean)).size;

/** Returns `columns`, with a column name or undefined for each header cell, and the titles of `ignoredColumns`. */
export function parseHeader(cells) {
  const columns = cells.map(findColumn);

  const repeatedIndex = columns.findIndex((column, index) => column && columns.indexOf(column) < index);
  if (repeatedIndex >= 0) throw createFileError('column_repeated', { column: cells[repeatedIndex].trim() });
  if (!columns.includes('name')) throw createFileError('name_column_missing');
  const hasPosition = columns.includes('position') || (columns.includes('lat') && columns.includes('lng'));
  if (!hasPosition) throw createFileError('coordinate_columns_missing');

  const ignoredColumns = cells.map((cell) => cell.trim()).filter((title, index) => title && !columns[index]);
  return { columns, ignoredColumns };
}
