import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice, inDays } from './testDevice.js';

const createPost = (fields) => ({
  id: randomUUID(),
  anonymous: false,
  authorId: randomUUID(),
  createdAt: '2027-01-07T06:00:00.000Z',
  ...fields,
});

export const createAnswer = (fields) =>
  createPost({ authorName: 'Дана', body: 'Белый шум', replyToId: null, byAsker: false, thankCount: 0, ...fields });

/** A signed-in device whose server has one thread. Tests may change the returned `answers` in place. */
export function createClubDevice({ user, answers = [] } = {}) {
  const device = createTestDevice({
    user: { dueDate: inDays(50), displayName: 'Айгерим', clubRulesAccepted: true, ...user },
  });
  const { server, sockets } = device;
  const question = createPost({ authorName: 'Мадина', title: 'Как укладываете?', topic: 'sleep', isOwn: false });

  server.addRoute('GET /me/clubs', () => ({ items: [] }));
  server.addRoute('GET /questions', () => ({
    items: [{ ...question, answerCount: answers.length }],
    nextCursor: null,
  }));
  server.addRoute('GET /questions/:id', () => ({ question, items: answers, nextCursor: null }));
  server.addRoute('POST /questions/:id/answers', ({ body }) => {
    const author = { authorId: device.account.snapshot.profile.id, authorName: 'Айгерим' };
    if (!answers.some(({ id }) => id === body.id)) answers.push(createAnswer({ ...body, ...author }));
    return {};
  });

  return {
    ...device,
    question,
    answers,
    threadPath: `questions/${question.id}`,
    emitToThread: (event, payload) =>
      sockets.emit(`thread:${question.id}`, event, { questionId: question.id, ...payload }),
  };
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const waitForRemoval = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
