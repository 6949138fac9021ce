import { Refusal } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAnswer, createClubDevice, pressControl, waitForRemoval } from '../support/clubDevice.js';
import { renderApp } from '../support/renderApp.js';

async function openThread(options) {
  const device = createClubDevice(options);
  await renderApp(device, { path: device.threadPath });
  await screen.findByText(device.question.title);
  return device;
}

async function sendAnswer(text) {
  fireEvent.changeText(screen.getByLabelText('Ваш ответ'), text);
  await pressControl('button', 'Отправить');
}

test('shows an answer once, as sent, when the response to its request is lost', async () => {
  const device = await openThread();
  device.server.timeOutNext('POST /questions/:id/answers');
  await sendAnswer('Прогулка');
  await screen.findByText('Ждёт связи');

  device.emitToThread('answer:new', { answer: device.answers[0] });

  await waitForRemoval('Ждёт связи');
  expect(screen.getAllByText('Прогулка')).toHaveLength(1);
});

test('keeps the text of a refused answer and shows the reason', async () => {
  const device = await openThread();
  device.server.failNext('POST /questions/:id/answers', 'thread_closed');

  await sendAnswer('Прогулка');

  expect(await screen.findByText('В этом обсуждении больше нельзя отвечать.')).toBeOnTheScreen();
  expect(screen.getByText('Прогулка')).toBeOnTheScreen();
});

test('shows an answer that was posted while the first response was in flight', async () => {
  const device = createClubDevice();
  const releaseResponse = device.server.delayNext('GET /questions/:id');
  await renderApp(device, { path: device.threadPath });
  await waitFor(() => expect(device.server.getRequests('GET /questions/:id')).toHaveLength(1));

  device.answers.push(createAnswer());
  releaseResponse();

  expect(await screen.findByText('Белый шум')).toBeOnTheScreen();
});

test('loads the later pages of a thread without scrolling', async () => {
  const device = createClubDevice();
  const pages = [1, 2, 3].map((number) => [createAnswer({ body: `Совет ${number}` })]);
  device.server.addRoute('GET /questions/:id', ({ query }) => {
    const index = query.cursor ?? 0;
    return { question: device.question, items: pages[index], nextCursor: index < 2 ? index + 1 : null };
  });

  await renderApp(device, { path: device.threadPath });

  expect(await screen.findByText('Совет 3')).toBeOnTheScreen();
});

test('does not carry thanks over to the answer that reuses the row', async () => {
  const device = await openThread({ answers: [createAnswer()] });
  device.server.delayNext('PUT /answers/:id/thanks');
  await pressControl('checkbox', 'Спасибо, Дана');
  await screen.findByRole('checkbox', { name: 'Спасибо: 1, Дана', checked: true });

  device.answers[0] = createAnswer({ authorName: 'Ольга' });
  device.emitToThread('thread:changed');

  expect(await screen.findByRole('checkbox', { name: 'Спасибо, Ольга', checked: false })).toBeOnTheScreen();
});

test("hides a blocked user's answers while offline", async () => {
  const device = await openThread({ answers: [createAnswer(), createAnswer({ authorName: 'Ольга', body: 'Шторы' })] });
  device.setOnline(false);

  await pressControl('button', 'Действия с ответом, Дана');
  await pressControl('button', 'Заблокировать участницу');
  await pressControl('button', 'Заблокировать');

  await screen.findByText('1 ответ');
  expect(screen.queryByText('Белый шум')).toBeNull();
});

test('removes a question from the open screen when it is hidden', async () => {
  const device = await openThread();
  device.server.addRoute('GET /questions/:id', () => {
    throw new Refusal('not_found');
  });

  device.emitToThread('thread:changed');

  await screen.findByText('Обсуждение недоступно');
  expect(screen.queryByText(device.question.title)).toBeNull();
});

test('offers a banned user no answer field', async () => {
  await openThread({ user: { banned: true, banReason: 'spam' } });
  expect(screen.queryByLabelText('Ваш ответ')).toBeNull();
});

test('never sends an answer that is deleted while it is queued', async () => {
  const device = await openThread();
  device.setOnline(false);
  await sendAnswer('Прогулка');
  await pressControl('button', 'Действия с ответом, Айгерим');
  await pressControl('button', 'Удалить ответ');
  await pressControl('button', 'Удалить');
  await screen.findByText('Ответ удалён');

  device.setOnline(true);

  await waitFor(() => expect(device.server.getRequests('DELETE /answers/:id')).toHaveLength(1));
  expect(device.answers).toEqual([]);
});

test('still shows a queued answer after a restart and a refetch', async () => {
  const device = await openThread();
  device.setOnline(false);
  await sendAnswer('Прогулка');
  await screen.findByText('Ждёт связи');
  screen.unmount();

  device.server.addRoute('POST /questions/:id/answers', () => {
    throw new Refusal('unavailable');
  });
  device.answers.push(createAnswer());
  device.setOnline(true);
  await renderApp(device, { path: device.threadPath });

  await screen.findByText('Белый шум');
  expect(screen.getByText('Прогулка')).toBeOnTheScreen();
});
