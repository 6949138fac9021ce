import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { DISTRICTS, LANGUAGES, metresBetween } from '../index.js';
import { buildImportTemplate, classifyImportRows, parseRoomTable, parseTypedPosition } from '../roomImport/index.js';

const parseTable = (table) => parseRoomTable(table.map((cells, index) => ({ rowNumber: index + 1, cells })));

function parseCells(cellsByColumn) {
  const record = { name: 'Мега', lat: '43.2381', lng: '76.9452', ...cellsByColumn };
  return parseTable([Object.keys(record), Object.values(record).map(String)]).rows[0];
}

const listCodes = (issues) => issues.map(({ field, code }) => `${field}: ${code}`);

describe('headers and values', () => {
  const TABLES = {
    Russian: [
      'Название*;Широта (lat);Долгота, °;ТИП МЕСТА;Район;Вход;Пеленальный столик;Раковина',
      'ТРЦ;Медеуский р-н;По ключу;ДА;-',
    ],
    Kazakh: [
      'Атауы;Ендік;Бойлық;Орын түрі;Аудан;Кіру;Жөргектеу үстелі;Қолжуғыш',
      'Сауда орталығы;Медеу ауданы;Кілтпен;иә;жоқ',
    ],
    English: [
      'Name;Latitude;lon;place_type;District;Access;Amenities;sink',
      'Mall;Medeu;ask for key;Changing table;FALSE',
    ],
  };
  for (const [language, [header, values]] of Object.entries(TABLES)) {
    test(`reads a table in ${language}`, () => {
      const [{ room }] = parseTable([header.split(';'), `Мега;43,2381;76,9452;${values}`.split(';')]).rows;

      assert.deepEqual(room, {
        name: 'Мега',
        lat: 43.2381,
        lng: 76.9452,
        placeType: 'mall',
        districtId: 'almaty-medeu',
        access: 'ask_for_key',
        amenities: ['changing_table'],
        hours: '',
        address: '',
        directions: '',
      });
    });
  }

  test('lists the columns that it does not read', () => {
    const table = [
      ['Название', 'Координаты', 'Телефон', ''],
      ['Мега', '43.2381, 76.9452', '103', ''],
    ];

    assert.deepEqual(parseTable(table).ignoredColumns, ['Телефон']);
  });

  test('skips a repeated header', () => {
    const header = ['Название', 'Координаты'];

    assert.equal(parseTable([header, ['Мега', '43.2381, 76.9452'], header]).rows.length, 1);
  });

  test('skips a row of totals', () => {
    const table = [
      ['Название', 'Координаты'],
      ['Мега', '43.2381, 76.9452'],
      ['Итого:', '1'],
    ];

    assert.equal(parseTable(table).rows.length, 1);
  });

  for (const language of LANGUAGES) {
    test(`reads every column of the ${language} template`, () => {
      const header = buildImportTemplate(language).trim().split(';');

      assert.deepEqual(parseTable([header, ['Мега']]).ignoredColumns, []);
    });
  }

  test('puts the floor before the directions', () => {
    assert.equal(parseCells({ Этаж: '2,00', Ориентир: 'У лифтов' }).room.directions, 'Қабат / этаж: 2. У лифтов');
  });

  const INVALID_ROWS = [
    [{ name: ' ' }, ['name: required']],
    [{ name: 'м'.repeat(101) }, ['name: too_long']],
    [{ name: 'Уголок Нутрилон' }, ['name: has_promotion']],
    [{ address: '#ССЫЛКА!' }, ['row: formula_error']],
    [{ amenities: 'столик, '.repeat(200) }, ['row: cell_too_long']],
    [{ lng: '' }, ['position: required']],
    [{ lat: '43.23.81' }, ['position: coordinate_unreadable']],
    [{ lat: '55.7558', lng: '37.6173' }, ['position: outside_kazakhstan']],
    [
      { name: '', access: 'платно', sink: 'иногда' },
      ['name: required', 'access: access_unknown', 'sink: yes_or_no_expected'],
    ],
  ];
  for (const [cells, expected] of INVALID_ROWS) {
    test(`rejects a row with ${expected.join(', ')}`, () => {
      const { room, errors } = parseCells(cells);

      assert.deepEqual([room, listCodes(errors)], [undefined, expected]);
    });
  }

  const DOUBTFUL_ROWS = [
    [{ type: 'Библиотека' }, 'placeType: place_type_unknown'],
    [{ amenities: 'столик и Wi-Fi' }, 'amenities: amenity_unknown'],
    [{ hours: 'по записи' }, 'hours: hours_unknown'],
    [{ district: 'Есиль' }, 'districtId: district_unknown'],
    [{ lat: '43,24', lng: '76,9' }, 'position: position_coarse'],
  ];
  for (const [cells, expected] of DOUBTFUL_ROWS) {
    test(`accepts a row with the warning ${expected}`, () => {
      const { errors, warnings } = parseCells(cells);

      assert.deepEqual([errors, listCodes(warnings)], [[], [expected]]);
    });
  }
});

describe('coordinates', () => {
  for (const text of [
    '43.2375, 76.945',
    '43,2375; 76,945',
    '43,2375,76,945',
    '4,32375E+01 7,6945E+01',
    '43.2375° с. ш. 76.945° в. д.',
    `43°14'15"N 76°56'42"E`,
  ]) {
    test(`reads ${text}`, () => assert.deepEqual(parseTypedPosition(text), { lat: 43.2375, lng: 76.945 }));
  }

  test('does not read one number with a decimal comma as a pair', () => {
    assert.equal(parseTypedPosition('43,76'), null);
  });

  // In Oral the latitude and the longitude are almost equal.
  test('reports swapped coordinates in every listed city except Oral', () => {
    for (const { id, centre } of DISTRICTS.filter((district) => district.centre && district.id !== 'oral')) {
      const { errors } = parseCells({ lat: centre.lng, lng: centre.lat });
      assert.deepEqual(listCodes(errors), ['position: coordinates_swapped'], id);
    }
  });
});

describe('districts', () => {
  test('matches every district by its Kazakh and its Russian name', () => {
    for (const { id, centre, name } of DISTRICTS.filter((district) => district.name)) {
      for (const district of [name.kk, name.ru]) {
        const { room, isDistrictEstimated } = parseCells({ ...centre, district });
        assert.deepEqual([room.districtId, isDistrictEstimated], [id, false]);
      }
    }
  });

  test('marks the nearest district as estimated when the row names none', () => {
    const { room, isDistrictEstimated } = parseCells({});

    assert.deepEqual([room.districtId, isDistrictEstimated], ['almaty-almaly', true]);
  });
});

describe('classifyImportRows', () => {
  test('flags exactly the rows within 25 m of an earlier row', () => {
    const offsets = fc.array(fc.tuple(fc.nat(1500), fc.nat(1500)), { minLength: 2, maxLength: 15 });
    const property = fc.property(fc.constantFrom(40.6, 55.4), offsets, (baseLat, microdegrees) => {
      const rooms = microdegrees.map(([north, east]) => ({ lat: baseLat + north / 1e6, lng: 69 + east / 1e6 }));
      const rows = rooms.map((room, index) => ({ key: index, room }));
      const expected = rooms.map((room, index) =>
        rooms.slice(0, index).some((earlier) => metresBetween(room, earlier) <= 25) ? 'duplicate' : 'new',
      );

      const classified = classifyImportRows(rows, { importedKeys: new Set(), nearbyRooms: new Map() });
      assert.deepEqual(
        classified.map(({ status }) => status),
        expected,
      );
    });
    fc.assert(property, { seed: 8, numRuns: 200 });
  });

  test('offers a room on another floor as a duplicate, and skips a repeat in another letter case', () => {
    const rows = [{ floor: '1' }, { floor: '2' }, { floor: '1', name: 'МЕГА' }].map(parseCells);
    const classified = classifyImportRows(rows, { importedKeys: new Set(), nearbyRooms: new Map() });

    assert.deepEqual(
      classified.map(({ status }) => status),
      ['new', 'duplicate', 'skipped'],
    );
  });
});
