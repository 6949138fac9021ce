import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Refusal } from '@botam/domain';
import { MAX_IMPORT_ROWS } from '@botam/domain/roomImport/index.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseImportFile } from '../src/roomAdmin/parseImportFile.js';

const TABLE = [
  ['Название', 'Широта', 'Долгота', 'Тип места', 'Адрес', 'Часы работы', 'Раковина'],
  ['ТРЦ "Жұлдыз"', 43.2381, 76.9452, 'ТЦ', 'пр. Абая, 10; вход Б', 'Пн-Пт 9:00-18:00', 'да'],
  ['Емхана №4', 51.1282, 71.4304, 'поликлиника', '', '', 'нет'],
];
const HEADER = 'Название;Широта;Долгота\n';

const parseContent = (content) => parseImportFile(Buffer.from(content));
const listRooms = (content) => parseContent(content).rows.map(({ key, room }) => ({ key, room }));

function saveTable({ delimiter, newline, quotes, decimalMark, columnOrder, isUpperCase, padding, ...options }) {
  const formatCell = (cell) => (typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell);
  const [header, ...rows] = TABLE.map((cells) => columnOrder.map((index) => formatCell(cells[index]) + padding));
  const emptyRows = Array(options.emptyRowCount).fill(header.map(() => ''));
  const allRows = [
    ...(options.hasTitle ? [['Комнаты, Алматы; январь, 2027']] : []),
    ...emptyRows,
    header.map((title) => (isUpperCase ? title.toUpperCase() : title)),
    ...rows.flatMap((cells) => [cells, ...emptyRows]),
  ];
  const prefix = (options.hasBom ? '\ufeff' : '') + (options.hasSepLine ? `sep=${delimiter}${newline}` : '');
  return prefix + Papa.unparse(allRows, { delimiter, newline, quotes });
}

describe('CSV', () => {
  test('gives the same rooms and keys for every way of saving a table', () => {
    const expected = listRooms(Papa.unparse(TABLE));
    assert.deepEqual(
      expected.map(({ room }) => room.name),
      ['ТРЦ "Жұлдыз"', 'Емхана №4'],
    );

    const saveOptions = fc.record({
      delimiter: fc.constantFrom(';', ',', '\t'),
      newline: fc.constantFrom('\r\n', '\n', '\r'),
      quotes: fc.boolean(),
      decimalMark: fc.constantFrom('.', ','),
      columnOrder: fc.shuffledSubarray([...TABLE[0].keys()], { minLength: TABLE[0].length }),
      isUpperCase: fc.boolean(),
      padding: fc.constantFrom('', ' ', '\u00a0'),
      emptyRowCount: fc.nat(3),
      hasTitle: fc.boolean(),
      hasBom: fc.boolean(),
      hasSepLine: fc.boolean(),
    });
    const property = fc.property(saveOptions, (options) => assert.deepEqual(listRooms(saveTable(options)), expected));
    fc.assert(property, { seed: 8, numRuns: 150 });
  });

  test('numbers rows as a spreadsheet shows them', () => {
    const { rows } = parseContent(`sep=;\nКомнаты\n\n${HEADER}"Две\nстроки";43,2381;76,9452\n;;\nМега;;\n`);

    assert.deepEqual(
      rows.map(({ rowNumber }) => rowNumber),
      [4, 6],
    );
  });

  test('ignores any number of trailing empty rows', () => {
    const { rows } = parseContent(`${HEADER}Мега;43,2381;76,9452\n${';;\n'.repeat(30_000)}`);

    assert.equal(rows.length, 1);
  });

  test('reports unquoted decimal commas in a comma-separated row', () => {
    const [row] = parseContent('name,lat,lng\nМега,51,71,71,43\n').rows;

    assert.equal(row.errors[0].code, 'extra_cells');
  });

  test('names the row of a misplaced quote', () => {
    const content = `${HEADER}Алма;43,2;76,9\n"Мега;43,3;76,9\nКеруен;51,1;71,4\n`;

    assert.throws(() => parseContent(content), {
      details: { fields: { file: 'quote_misplaced' }, values: { rowNumber: 3 } },
    });
  });
});

describe('unusable files', () => {
  const UNUSABLE_FILES = [
    ['Windows-1251 text', [0xcd, 0xe0, 0xe7, 0xe2, 0xe0, 0xed, 0xe8, 0xe5], 'not_utf8'],
    ['UTF-16 text', Buffer.from(`\ufeff${HEADER}`, 'utf16le'), 'not_utf8'],
    ['an empty file', '', 'file_empty'],
    ['a header without rows', `${HEADER};;\n`, 'file_empty'],
    ['rows without a header', 'Мега;43,2381;76,9452', 'header_missing'],
    ['a table without names', 'Широта;Долгота\n43,2381;76,9452', 'name_column_missing'],
    ['a table without longitudes', 'Название;Широта\nМега;43,2381', 'coordinate_columns_missing'],
    ['two name columns', `Атауы;${HEADER}Мега;Мега;43,2381;76,9452`, 'column_repeated'],
    ['one row over the limit', HEADER + 'Мега;43,2;76,9\n'.repeat(MAX_IMPORT_ROWS + 1), 'too_many_rows'],
    ['a row beyond the parsed range', `${HEADER}Алма;43,2;76,9${'\n'.repeat(30_000)}Мега;43,3;76,9`, 'too_many_rows'],
    ['truncated JSON', '{"type": "FeatureCollection", "features": [', 'not_geojson'],
    ['raw Overpass JSON', '{"version": 0.6, "elements": []}', 'not_geojson'],
  ];
  for (const [description, content, expected] of UNUSABLE_FILES) {
    test(`rejects ${description} with ${expected}`, () => {
      assert.throws(
        () => parseContent(content),
        (error) => error.details.fields.file === expected,
      );
    });
  }

  test('throws only a Refusal for arbitrary rows and features', () => {
    const csv = fc
      .array(fc.oneof(fc.string(), fc.constantFrom(';', '\n', '"', '43,2')))
      .map((parts) => HEADER + parts.join(''));
    const properties = fc.oneof(
      fc.jsonValue(),
      fc.record({ changing_table: fc.constant('yes'), name: fc.jsonValue(), '@id': fc.jsonValue() }),
    );
    const feature = fc.oneof(fc.jsonValue(), fc.record({ properties, geometry: fc.jsonValue() }));
    const geoJson = fc.array(feature, { maxLength: 3 }).map((features) => JSON.stringify({ features }));

    const property = fc.property(fc.oneof(csv, geoJson), (content) => {
      try {
        return parseContent(content).rows.length > 0;
      } catch (error) {
        return error instanceof Refusal;
      }
    });
    fc.assert(property, { seed: 8, numRuns: 200 });
  });
});
