import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addNoticeRoutes, getShownNotifications } from '../support/noticeRoutes.js';
import { renderApp } from '../support/renderApp.js';
import { submitSignIn } from '../support/submitSignIn.js';
import { createTestDevice, inDays, USER_EMAIL } from '../support/testDevice.js';

async function openNotices() {
  const device = createTestDevice({ user: { dueDate: inDays(50) } });
  await device.services.push.register();
  const addNotice = addNoticeRoutes(device);
  const { t } = await renderApp(device, { path: 'notices' });
  await screen.findByText(t('notices.emptyTitle'));
  return { device, addNotice, t };
}

test('registers the install before it fetches undelivered notices', async () => {
  const device = createTestDevice({ user: { dueDate: inDays(50) } });
  addNoticeRoutes(device);
  device.server.delayNext('PUT /push-tokens/:token');

  await renderApp(device);

  await waitFor(() => expect(device.server.getRequests('PUT /push-tokens/:token')).toHaveLength(1));
  expect(device.server.getRequests('GET /push-tokens/:token/notices')).toEqual([]);
});

test('registers the install again for a new session', async () => {
  const { device, t } = await openNotices();
  device.accounts.expireTokens();
  device.setOnline(true);

  await submitSignIn(USER_EMAIL, t);

  await waitFor(() => expect(device.server.getRequests('PUT /push-tokens/:token')).toHaveLength(2));
});

test('counts two answers on the Club tab and shows them as one notification', async () => {
  const { device, addNotice } = await openNotices();

  addNotice();
  addNotice();

  expect(await screen.findByLabelText('Клуб, новых: 2')).toBeOnTheScreen();
  await waitFor(() => expect(getShownNotifications(device)).toHaveLength(1));
});

test('delivers a notice that was created while the socket was disconnected', async () => {
  const { device, addNotice } = await openNotices();
  device.setOnline(false);
  addNotice();

  device.setOnline(true);

  await waitFor(() => expect(getShownNotifications(device)).toHaveLength(1));
});

test('clears the count offline and sends the read marks after reconnecting', async () => {
  const { device, addNotice, t } = await openNotices();
  addNotice();
  const markAllButton = await screen.findByLabelText(t('notices.markAllRead'));
  device.setOnline(false);

  fireEvent.press(markAllButton);
  await waitFor(() => expect(screen.queryByLabelText('Клуб, новых: 1')).not.toBeOnTheScreen());
  device.setOnline(true);

  await waitFor(() => expect(device.server.getRequests('POST /notices/read')).toMatchObject([{ body: { ids: [1] } }]));
});

test('stops listing answers when the pregnancy ends', async () => {
  const { device, addNotice, t } = await openNotices();
  addNotice();
  await screen.findByText(t('notices.kinds.answer'));

  Object.values(device.account.snapshot.pregnancies)[0].status = 'ended';
  device.setOnline(true);

  expect(await screen.findByText(t('notices.emptyTitle'))).toBeOnTheScreen();
});
