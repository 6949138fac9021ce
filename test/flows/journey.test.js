import { DAY_MS, LANGUAGES, todayInAlmaty } from '@botam/domain';
import { expect, inDays, test } from '../support/fixtures.js';

// The walk starts with 70 days to go. The baby is born on the due date, 18 March 2027. Days are counted from then.
const FIRST_AGE = -70;
const LAST_AGE = 372;
const MONTH_START_AGES = [0, 31, 61, 92, 122, 153, 184, 214, 245, 275, 306, 337, 366];
const VISITS = [
  { age: 0 },
  { age: 61, range: '2', count: 2 },
  { age: 92, range: '3', count: 3 },
  { age: 122, range: '4', count: 4 },
  { age: 366, range: '12–15', count: 15 },
  { age: 550, range: '18', count: 18 },
];

const getDate = (age) => inDays(age - FIRST_AGE);
const getPregnancyWeek = (age) => 30 + Math.ceil((age - FIRST_AGE) / 7);

function getExpectedHeader(t, age) {
  if (age < 0) return t('today.week', { week: getPregnancyWeek(age) });
  if (age === 0) return t('today.newborn');
  const months = MONTH_START_AGES.findLastIndex((startAge) => startAge <= age);
  const days = age - MONTH_START_AGES[months];
  const parts = [months && t('units.months', { count: months }), days && t('units.days', { count: days })];
  return t('today.baby', { age: parts.filter(Boolean).join(' ') });
}

function getExpectedCardText({ t, language }, cards, age) {
  if (age > 365) return t('today.completeTitle');
  const key = age < 0 ? `preg-${getPregnancyWeek(age)}` : `baby-${Math.floor(age / 7)}`;
  return cards.find((card) => card.key === key).action[language];
}

/** Returns the dates of the first new-week and vaccine reminders after `age`. */
function getExpectedReminders(age) {
  const weekStartAge = age < 0 ? (getPregnancyWeek(age) - 40) * 7 + 1 : (Math.floor(age / 7) + 1) * 7;
  return {
    week: weekStartAge <= 364 ? getDate(weekStartAge) : undefined,
    vaccine: age < 0 ? undefined : getDate(VISITS.find((visit) => visit.age - 1 > age).age - 1),
  };
}

const getVisitTitle = (t, { age, range, count }) =>
  age === 0 ? t('vaccines.visitTitle.birth') : t('vaccines.visitTitle.months', { range, count });

/** Runs in the page: for each clock offset, returns what Today shows and what is scheduled. */
async function readDays(clockOffsets) {
  const days = [];
  for (const clockOffset of clockOffsets) {
    globalThis.botamDev.clockOffset = clockOffset;
    document.dispatchEvent(new Event('visibilitychange'));
    await new Promise((resolve) => setTimeout(resolve));
    const { scheduled } = globalThis.botamDev.push.tray.getState();
    await globalThis.botamDev.push.dismissAll();
    days.push({ header: document.querySelector('h1').textContent, text: document.body.textContent, scheduled });
  }
  return days;
}

async function enterBirth(phone) {
  const { t } = phone;
  await phone.button(t('profile.title')).click();
  await phone.button(t('profile.enterBirth')).click();
  await phone.button(t('common.save')).click();
  await expect(phone.heading(t('profile.title'))).toBeVisible();
  await phone.button(t('common.back')).click();
}

async function markVisitGiven(phone, visit) {
  const { t } = phone;
  await phone.button(new RegExp(`^${getVisitTitle(t, visit)}`)).click();
  await phone.button(`${t('vaccines.markGiven')}: ${getVisitTitle(t, visit)}`).click();
  await phone.button(t('common.save')).click();
  await expect(phone.heading(t('vaccines.title'))).toBeVisible();
  await phone.button(t('common.back')).click();
  await expect(phone.button(t('profile.title'))).toBeVisible();
}

for (const language of LANGUAGES) {
  test(`Today is right on every day from week 30 to past the first birthday (${language})`, async ({
    system,
    openPhone,
  }) => {
    const cards = await system.guest.must.get('/cards');
    const phone = await openPhone({ guest: { dueDate: getDate(0) }, language });
    const { t, page } = phone;
    await expect(phone.button(new RegExp(`^${getVisitTitle(t, VISITS[0])}`))).toBeVisible();
    await page.evaluate(() => globalThis.botamDev.push.register());
    await phone.setSignal(false);

    const getClockOffset = (age) => system.clock.offset + (age - FIRST_AGE) * DAY_MS;
    const days = [];
    async function advanceToAge(lastAge) {
      const firstAge = FIRST_AGE + days.length;
      const offsets = Array.from({ length: lastAge - firstAge + 1 }, (_, index) => getClockOffset(firstAge + index));
      days.push(...(await page.evaluate(readDays, offsets)));
    }

    await advanceToAge(-1);
    await page.evaluate(readDays, [getClockOffset(0)]);
    await enterBirth(phone);
    for (const visit of VISITS.slice(0, -1)) {
      await advanceToAge(visit.age);
      await markVisitGiven(phone, visit);
    }
    await advanceToAge(LAST_AGE);

    const results = days.map(({ header, text, scheduled }, index) => {
      const age = FIRST_AGE + index;
      const expectedTexts = [
        t('today.journeyDay', { day: Math.min(500, 135 + age) }),
        getExpectedCardText(phone, cards, age),
        getVisitTitle(
          t,
          VISITS.find((visit) => visit.age >= age),
        ),
      ];
      const findReminderDate = (kind) =>
        scheduled
          .filter(({ id }) => id.startsWith(`${kind}:`))
          .map(({ at }) => todayInAlmaty(at))
          .sort()[0];
      return {
        actual: {
          age,
          header,
          missingTexts: expectedTexts.filter((expectedText) => !text.includes(expectedText)),
          reminders: { week: findReminderDate('week'), vaccine: findReminderDate('vaccine') },
        },
        expected: { age, header: getExpectedHeader(t, age), missingTexts: [], reminders: getExpectedReminders(age) },
      };
    });
    expect(results).toHaveLength(443);
    expect(results.map(({ actual }) => actual)).toEqual(results.map(({ expected }) => expected));
  });
}
