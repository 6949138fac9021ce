import { randomUUID } from 'node:crypto';
import { patchRecord, saveCalculation, todayInAlmaty } from '@botam/domain';
import { createCalculation, createRuleSet } from '@botam/domain/test/support/payments.js';
import { importContent } from '@botam/server/src/content/importContent.js';
import { getPaymentRow, submitCalculator } from '../support/calculator.js';
import { expect, inDays, test } from '../support/fixtures.js';

const PREGNANT = { dueDate: inDays(50) };
const EMPLOYEE = { monthlyIncome: '400 000', contributionMonths: '24' };
const SAVED_CARD = /^3\s080\s350\s₸.*правила 2026\.1/;

async function createUserWithCalculation(system) {
  const person = await system.person(PREGNANT);
  const id = randomUUID();
  await person.change(saveCalculation(id, createCalculation({ date: PREGNANT.dueDate }), system.clock.now()));
  return { person, path: `calculations/${id}` };
}

async function correctDueDate(person, dueDate) {
  const [pregnancyId] = Object.keys((await person.must.get('/me')).pregnancies);
  await person.change(patchRecord('pregnancies', pregnancyId, { dueDate }));
}

test(
  'shows dated payments with the version, and saves them to the profile',
  { tag: '@acceptance-07' },
  async ({ system, openPhone }) => {
    const person = await system.person(PREGNANT);
    const phone = await openPhone({ person });
    await phone.button(/^Выплаты/).click();
    await phone.radio('По найму').click();
    await phone.radio('Без осложнений').click();
    await submitCalculator(phone, EMPLOYEE);

    await expect(getPaymentRow(phone, 'maternity')).toContainText(/1\s360\s800\s₸.*6–13 января/);
    await expect(getPaymentRow(phone, 'birth_grant')).toContainText(/164\s350\s₸.*16–23 марта.*По правилам 2026 года/);
    await expect(getPaymentRow(phone, 'childcare')).toContainText(/129\s600\s₸.*17–24 марта/);
    await expect(phone.text('Примерный расчёт · правила 2026.1')).toBeVisible();

    await phone.button('Сохранить в профиль').click();
    await expect.poll(async () => Object.keys((await person.must.get('/me')).calculations)).toHaveLength(1);
    await phone.open('profile');
    await phone.button('Сохранённые расчёты').click();
    await phone.button(SAVED_CARD).click();
    await expect(getPaymentRow(phone, 'maternity')).toContainText(/1\s360\s800/);
  },
);

test('shows "Rules not loaded" offline until the rules arrive', { tag: '@acceptance-08' }, async ({ openPhone }) => {
  const phone = await openPhone({ guest: PREGNANT, path: 'calculator', signal: false });

  await expect(phone.heading('Правила не загружены')).toBeVisible();
  await expect(phone.button('Рассчитать')).toBeHidden();

  await phone.setSignal(true);
  await expect(phone.button('Рассчитать')).toBeVisible();
});

test('lets a guest with no stage calculate and save offline', async ({ openPhone }) => {
  const phone = await openPhone({ guest: {}, path: 'calculator' });
  await expect(phone.button('Рассчитать')).toBeVisible();
  await phone.setSignal(false);

  await submitCalculator(phone, { ...EMPLOYEE, date: '7 мая 2027' });
  await phone.button('Сохранить на телефоне').click();
  await expect(phone.button(/^Сохранено/)).toBeVisible();

  await phone.open('calculations');
  await expect(phone.button(SAVED_CARD)).toBeVisible();
});

test('keeps the typed income after Back and takes a corrected date from the profile', async ({ system, openPhone }) => {
  const person = await system.person(PREGNANT);
  const phone = await openPhone({ person, path: 'calculator' });
  await phone.field(/^Доход/).fill('350000');
  await phone.button('Назад').click();

  await correctDueDate(person, '2027-03-01');
  await phone.button(/^Выплаты/).click();

  await expect(phone.field('Дата родов')).toHaveValue('01.03.2027');
  await expect(phone.field(/^Доход/)).toHaveValue('350\u00a0000');
});

test('reschedules a requested reminder when the due date is corrected', async ({ system, openPhone }) => {
  const { person, path } = await createUserWithCalculation(system);
  const phone = await openPhone({ person, path });
  const listReminderDates = async () =>
    (await phone.scheduled()).filter(({ link }) => link === 'calculator').map(({ at }) => todayInAlmaty(at));

  await getPaymentRow(phone, 'maternity').click();
  await phone.switch(/^Напомнить о заявлении/).click();
  await expect.poll(listReminderDates).toEqual(['2027-11-18', '2027-12-15']);

  await correctDueDate(person, '2027-03-01');
  await expect.poll(listReminderDates).toEqual(['2027-11-21', '2027-12-18']);
});

test('keeps the saved amounts until the user recalculates with a newly published year', async ({
  system,
  openPhone,
}) => {
  const data = createRuleSet('2027.1', { indicators: { mrp: 5000 } });
  await importContent(system.db, [{ kind: 'rule-sets', key: data.version, data }], {
    publish: true,
    now: system.clock.now(),
  });
  const phone = await openPhone(await createUserWithCalculation(system));

  await expect(phone.button(/Пересчитать/)).toBeVisible();
  await expect(getPaymentRow(phone, 'birth_grant')).toContainText(/164\s350/);

  await phone.button(/Пересчитать/).click();
  await expect(phone.text('Примерный расчёт · правила 2026.1, 2027.1')).toBeVisible();
  await expect(getPaymentRow(phone, 'birth_grant')).toContainText(/190\s000/);
});

test('deletes a saved calculation and restores it with Undo', async ({ system, openPhone }) => {
  const { person } = await createUserWithCalculation(system);
  const phone = await openPhone({ person, path: 'calculations' });

  await phone.button(SAVED_CARD).click();
  await phone.button('Удалить расчёт').click();
  await expect(phone.heading('Расчётов пока нет')).toBeVisible();

  await phone.button('Вернуть').click();
  await expect(phone.button(SAVED_CARD)).toBeVisible();
});
