import { getPaymentRow, submitCalculator } from '../support/calculator.js';
import { expect, inDays } from '../support/fixtures.js';
import { tour } from '../support/tour.js';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

tour('The calculator form', async ({ openPhone, stopAt }) => {
  const phone = await openPhone({ guest: {}, path: 'calculator', signal: false });
  const { t } = phone;
  await expect(phone.heading(t('payments.rulesNotLoaded'))).toBeVisible();
  await stopAt(phone, 'payments-no-rules');

  await phone.setSignal(true);
  await phone.radio(t('payments.employments.self_employed')).click();
  await stopAt(phone, 'payments-form');

  await phone.radio(t('payments.birthTypes.multiple')).click();
  await phone.button(new RegExp(`^${t('payments.form.more')}`)).click();
  await submitCalculator(phone, {
    monthlyIncome: '400000',
    contributionMonths: '6',
    monthsOfLast12: '9',
    date: '10.11.2024',
  });
  await phone.text(t('fields.recent_months_too_many')).scrollIntoViewIfNeeded();
  await stopAt(phone, 'payments-form-more');

  await submitCalculator(phone, { monthsOfLast12: '' });
  await expect(phone.heading(t('payments.empty.noRules.title', { year: 2024 }))).toBeVisible();
  await stopAt(phone, 'payments-no-year');
});

tour('A payments estimate', async ({ person, openPhone, stopAt }) => {
  const phone = await openPhone({ person: await person({ dueDate: inDays(50) }), path: 'calculations' });
  const { t } = phone;
  await expect(phone.heading(t('payments.saved.emptyTitle'))).toBeVisible();
  await stopAt(phone, 'payments-saved-empty');

  await phone.button(t('payments.saved.add')).click();
  await submitCalculator(phone, { monthlyIncome: '400000', contributionMonths: '24' });
  await expect(phone.heading(t('payments.inHand'))).toBeVisible();
  await stopAt(phone, 'payments-result');

  await scrollToTop(phone.heading(t('payments.totals')));
  await stopAt(phone, 'payments-chart');

  await getPaymentRow(phone, 'maternity').click();
  await phone.switch(new RegExp(t('payments.remind'))).click();
  await scrollToTop(getPaymentRow(phone, 'maternity'));
  await stopAt(phone, 'payments-details');

  await phone.button(t('payments.saveToProfile')).click();
  await phone.button(t('payments.saved.open')).click();
  const savedCard = phone.button(new RegExp(t('payments.totalToFirstBirthday')));
  await expect(savedCard).toBeVisible();
  await stopAt(phone, 'payments-saved-list');

  await savedCard.click();
  await expect(phone.button(t('payments.saved.delete'))).toBeVisible();
  await stopAt(phone, 'payments-saved');
});
