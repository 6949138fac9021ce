import { patchRecord, stageOf } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../support/renderApp.js';
import { createTestDevice, inDays, startCore, TODAY } from '../support/testDevice.js';

const PREGNANT = { dueDate: inDays(50) };

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function fillCalculator(device) {
  const { t } = await renderApp(device, { path: 'calculator' });
  fireEvent.changeText(await screen.findByLabelText(t('payments.form.monthlyIncome')), '400 000');
  fireEvent.changeText(screen.getByLabelText(t('payments.form.contributionMonths')), '24');
  return { t };
}

async function openEstimate(device) {
  const { t } = await fillCalculator(device);
  await pressButton(t('payments.calculate'));
  await screen.findByText(t('payments.inHand'));
  return { t };
}

/** Sends the event that the platform's native picker sends for the option at `index`. */
async function selectOption(label, index) {
  const field = screen.getByLabelText(new RegExp(`^${label}, `));
  if (Platform.OS === 'android') {
    fireEvent(field, 'select', { nativeEvent: { position: index } });
    return;
  }
  fireEvent.press(field);
  fireEvent(await screen.findByLabelText(label), 'change', { nativeEvent: { newIndex: index } });
}

test('calculates with the child order selected in the native picker', async () => {
  const { t } = await fillCalculator(createTestDevice({ guest: PREGNANT }));

  await selectOption(t('payments.form.childOrder'), 3);
  await pressButton(t('payments.calculate'));

  expect(await screen.findByLabelText(/^Многодетной семье\. 69\s330\s₸/)).toBeOnTheScreen();
});

test('prefills the date and the baby count from the profile', async () => {
  const device = createTestDevice({ guest: { birthDate: '2026-12-01', babies: ['Айлин', 'Арман', 'Аяна'] } });
  const { t } = await renderApp(device, { path: 'calculator' });

  expect(await screen.findByLabelText(`${t('payments.form.babies')}, Тройня`)).toBeOnTheScreen();
  expect(screen.getByLabelText(t('payments.form.date'))).toHaveDisplayValue('01.12.2026');
});

test('shares a Kazakh PDF whose dates include the year', async () => {
  const device = createTestDevice({ guest: PREGNANT, language: 'kk' });
  const { t } = await openEstimate(device);

  await pressButton(t('payments.share'));

  expect(device.services.documents.sharePdf).toHaveBeenCalledWith({
    fileName: `botam-payments-${TODAY}`,
    html: expect.stringContaining('2027 ж. 16–23 наурыз'),
  });
});

test('turns `notifyPayments` back on when a reminder is requested', async () => {
  const device = createTestDevice({ user: { ...PREGNANT, notifyPayments: false } });
  const { t } = await openEstimate(device);

  await pressButton(/^При рождении/);
  fireEvent.press(await screen.findByLabelText(new RegExp(t('payments.remind'))));

  await waitFor(() => expect(device.account.snapshot.profile.notifyPayments).toBe(true));
});

test('shows the settings hint when a reminder is requested and notifications are denied', async () => {
  const { t } = await openEstimate(createTestDevice({ guest: PREGNANT, pushAnswer: 'denied' }));

  await pressButton(/^При рождении/);
  fireEvent.press(await screen.findByLabelText(new RegExp(t('payments.remind'))));

  expect(await screen.findByText(t('notifications.denied'))).toBeOnTheScreen();
});

test('warns in the row when the application deadline is within 60 days', async () => {
  await openEstimate(createTestDevice({ guest: { birthDate: '2026-04-20', dueDate: '2026-04-12' } }));

  expect(screen.getByText('Заявление примут до 1 февраля')).toBeOnTheScreen();
});

test('shows only the maternity payment, without saving, after a pregnancy has ended', async () => {
  const device = createTestDevice({ guest: PREGNANT });
  const { records } = (await startCore(device)).session.getState().account;
  const { pregnancy } = stageOf(records.getState(), TODAY);
  await records.change([patchRecord('pregnancies', pregnancy.id, { status: 'ended' })]);

  const { t } = await fillCalculator(device);
  fireEvent.changeText(screen.getByLabelText(t('payments.form.date')), '26.02.2027');
  await pressButton(t('payments.calculate'));

  expect(await screen.findByLabelText(/^По беременности и родам/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/ребён|малыш|рождени|Сохранить/i)).toEqual([]);
});
