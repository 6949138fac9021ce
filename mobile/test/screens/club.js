import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createClubDevice, pressControl, waitForRemoval } from '../support/clubDevice.js';
import { renderApp } from '../support/renderApp.js';

test('restores the title and the anonymous toggle of a draft after Back', async () => {
  await renderApp(createClubDevice(), { path: 'club' });
  await pressControl('button', 'Задать вопрос');
  fireEvent.changeText(await screen.findByLabelText('Вопрос'), 'Когда собирать сумку?');
  await pressControl('switch', /Спросить анонимно/);

  await pressControl('button', 'Назад');
  await pressControl('button', 'Задать вопрос');

  expect(await screen.findByLabelText('Вопрос')).toHaveDisplayValue('Когда собирать сумку?');
  expect(screen.getByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('requests the feed with the search text and the last selected topic', async () => {
  const device = createClubDevice();
  await renderApp(device, { path: 'club' });

  for (const name of ['Сон', 'Без ответа', 'Роды']) await pressControl('checkbox', name);
  fireEvent.changeText(screen.getByPlaceholderText('Найти вопрос'), ' сумка ');

  const expected = { topic: 'birth', unanswered: true, search: 'сумка' };
  await waitFor(() => expect(device.server.getRequests('GET /questions').at(-1).query).toMatchObject(expected));
});

test("joins the profile's district group while offline", async () => {
  const device = createClubDevice({ user: { districtId: 'almaty-medeu' } });
  await renderApp(device, { path: 'club' });
  await pressControl('tab', 'Мои клубы');
  await screen.findByText('Ваш район');
  device.setOnline(false);

  await pressControl('button', 'Вступить: Алматы, Медеуский район');

  await waitForRemoval('Ваш район');
  expect(screen.getByRole('button', { name: 'Алматы, Медеуский район' })).toBeOnTheScreen();
});

test('returns to the club list after leaving a group', async () => {
  const device = createClubDevice();
  device.server.addRoute('GET /me/clubs', () => ({ items: [{ id: 'almaty-medeu', latestTitle: null }] }));
  device.server.delayNext('PUT /me/clubs/:id');
  await renderApp(device, { path: 'club' });
  await pressControl('tab', 'Мои клубы');
  await pressControl('button', /Медеуский/);

  await pressControl('button', 'Выйти из клуба');

  await screen.findByRole('button', { name: 'Найти клуб района' });
  expect(screen.queryByText(/Медеуский/)).toBeNull();
});

test('shows no questions after a pregnancy ends until the user asks for them', async () => {
  const device = createClubDevice();
  const { snapshot } = device.account;
  Object.values(snapshot.pregnancies)[0].status = 'ended';
  snapshot.revision += 1;
  await renderApp(device, { path: 'club' });
  await screen.findByText('Обсуждения скрыты');
  expect(screen.queryByText(device.question.title)).toBeNull();

  await pressControl('button', 'Открыть обсуждения');

  expect(await screen.findByText(device.question.title)).toBeOnTheScreen();
});

test("closes a district club's open feed when the pregnancy ends", async () => {
  const device = createClubDevice();
  device.server.addRoute('GET /me/clubs', () => ({ items: [{ id: 'almaty-medeu', latestTitle: null }] }));
  await renderApp(device, { path: 'club' });
  await pressControl('tab', 'Мои клубы');
  await pressControl('button', /Медеуский/);
  await screen.findByText(device.question.title);

  Object.values(device.account.snapshot.pregnancies)[0].status = 'ended';
  device.setOnline(true);

  await waitForRemoval(device.question.title);
});
