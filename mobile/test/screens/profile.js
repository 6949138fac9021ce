import { createChecklist, patchRecord } from '@botam/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { pressControl } from '../support/rooms.js';
import { createTestDevice, inDays, startCore } from '../support/testDevice.js';

const PREGNANT = { dueDate: inDays(50) };

test('the outbox screen quotes no checklist after a pregnancy has ended offline', async () => {
  const device = createTestDevice({ user: PREGNANT, online: false });
  const [pregnancyId] = Object.keys(device.account.snapshot.pregnancies);
  const core = await startCore(device);
  const { records } = core.session.getState().account;
  await records.change([createChecklist(device.services.newId(), { text: 'Пелёнки' }, device.clock.now())]);
  await records.change([patchRecord('pregnancies', pregnancyId, { status: 'ended' })]);
  core.close();

  const { t } = await renderApp(device, { path: 'profile/outbox' });

  await screen.findByText(t('writes.changes'));
  expect(screen.queryByText('Пелёнки')).toBeNull();
});

test('the birth form does not restore a hidden twin from a draft', async () => {
  const device = createTestDevice({ guest: { birthDate: inDays(-3), babies: ['Айлин', 'Арман'] } });
  const { t } = await renderApp(device, { path: 'profile' });
  await pressControl(t('profile.correctDates'));
  fireEvent.changeText(await screen.findByLabelText(t('stage.birthDate')), '03.01.2027');
  await pressControl(t('common.back'));
  await pressControl(t('profile.otherChanges'));
  await pressControl(t('stageChanges.putAway', { name: 'Айлин' }));
  await pressControl(t('stageChanges.hide'));

  await pressControl(t('profile.correctDates'));

  expect(await screen.findByDisplayValue('Арман')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Айлин')).toBeNull();
});
