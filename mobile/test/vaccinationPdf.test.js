import { applyChanges, buildDoseMarkChanges, buildVaccineTimelines, stageOf } from '@botam/domain';
import { createI18n } from '../src/i18n/createI18n.js';
import { createFormat } from '../src/i18n/format.js';
import { buildVaccinationPdf } from '../src/services/vaccinationPdf.js';
import { createTestDevice, TODAY } from './support/testDevice.js';

const { account, library } = createTestDevice({ user: { birthDate: '2026-10-20' } });
const findVaccine = (code) => library.vaccines.find((vaccine) => vaccine.code === code);

/** Returns the text of each table row of the PDF, after the dose `code` was given on `date`. */
function listPdfRows({ code = 'bcg', date = '2026-10-21', vaccines = library.vaccines, language = 'ru' }) {
  const { snapshot } = account;
  const mark = { babyIds: Object.keys(snapshot.babies), doses: [findVaccine(code)], state: 'given', date };
  const { vaccineRecords } = applyChanges(snapshot, buildDoseMarkChanges({ vaccineRecords: {}, ...mark }));
  const [timeline] = buildVaccineTimelines({ stage: stageOf(snapshot, TODAY), vaccines, vaccineRecords, today: TODAY });

  const locale = { t: createI18n(language).t, language, today: TODAY };
  const { html } = buildVaccinationPdf({ ...locale, format: createFormat(locale), timeline, babyName: 'Айлин' });
  return html.match(/<tr>.*?<\/tr>/gs).map((row) => row.replace(/(?:<[^>]+>|\s)+/g, ' ').trim());
}

test.each([
  ['ru', 'В роддоме Туберкулёз БЦЖ Сделано 5 января 2027'],
  ['kk', 'Перзентханада Туберкулез БЦЖ Салынды: 2027 ж. 5 қаңтар'],
])('prints a given dose with its full date in %s', (language, expectedRow) => {
  expect(listPdfRows({ language, date: '2027-01-05' })).toContain(expectedRow);
});

test('prints an upcoming dose with an absolute date', () => {
  expect(listPdfRows({})).toContain('3 месяца Комбинированная, 2-я доза АбКДС + Хиб + ИПВ Срок: 20 января 2027');
});

test('prints the earliest date of a shifted dose', () => {
  expect(listPdfRows({ code: 'pcv-1', date: TODAY })).toContain(
    '4 месяца Пневмококк, 2-я доза Пневмо Не раньше 4 марта 2027; день назначит врач',
  );
});

test('prints a given dose that was retired', () => {
  const vaccines = [{ ...findVaccine('bcg'), retired: true }];

  expect(listPdfRows({ vaccines })).toContain('В роддоме Туберкулёз БЦЖ Сделано 21 октября 2026');
});

test('prints a given dose that was withdrawn', () => {
  expect(listPdfRows({ vaccines: [findVaccine('opv')] })).toContain(
    'Другие прививки Туберкулёз БЦЖ Сделано 21 октября 2026',
  );
});

test('prints no date for a given dose without one', () => {
  expect(listPdfRows({ date: null })).toContain('В роддоме Туберкулёз БЦЖ Сделано, дата не указана');
});

test('prints no date for a dose recorded before the birth date', () => {
  expect(listPdfRows({ date: '2026-10-19' })).toContain('В роддоме Туберкулёз БЦЖ Сделано, дату нужно уточнить');
});
