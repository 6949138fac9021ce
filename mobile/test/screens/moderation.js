import { BAN_REASONS, LANGUAGES, MODERATION_CHANNEL, REPORT_REASONS } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n.js';
import { renderApp } from '../support/renderApp.js';
import { createTestDevice, startCore } from '../support/testDevice.js';

const PHOTO = {
  type: 'photo',
  id: '3f2b8c1e-5a47-4d09-9c63-7e1f0a2b4c5d',
  hidden: true,
  parentId: '9a1d7e52-0c3b-4f68-8b24-5d6e7f809a1b',
  parentTitle: 'Вокзал',
  textHash: 'hash',
  author: { id: 'author', displayName: 'Жанар', role: 'mother', banned: false },
  reportCount: 3,
  reasons: [{ reason: 'shows_people', count: 3 }],
  firstReportedAt: '2027-01-07T06:00:00Z',
  earlierTexts: [],
};

async function openReportedPhoto() {
  const device = createTestDevice({ user: { role: 'moderator' } });
  device.server.addRoute('GET /moderation/queue', () => ({ items: [PHOTO], hasMore: false }));
  device.server.addRoute('GET /moderation/targets/:type/:id', () => PHOTO);
  const { t } = await renderApp(device, { path: 'moderation' });
  fireEvent.press(await screen.findByText(PHOTO.parentTitle));
  return { device, t, image: await screen.findByLabelText(t('moderation.target.photo')) };
}

async function sendReport(errorCode) {
  const device = createTestDevice({ user: {} });
  device.server.failNext('POST /reports', errorCode);
  const { outbox } = (await startCore(device)).session.getState().account;
  await outbox.add('report', { targetType: 'photo', targetId: PHOTO.id, reason: 'other', note: '' });
  return outbox;
}

test.each(LANGUAGES)('has a text for every reason in %s', (language) => {
  const i18n = createI18n(language);
  const reportReasons = Object.values(REPORT_REASONS).flat();
  const keys = [
    ...reportReasons.map((reason) => `report.reasons.${reason}`),
    ...BAN_REASONS.map((reason) => `ban.reasons.${reason}`),
  ];

  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test('drops a queued report whose target no longer exists', async () => {
  const outbox = await sendReport('not_found');

  await waitFor(() => expect(outbox.getState().entries).toEqual([]));
});

test('fails a report over the daily limit instead of waiting', async () => {
  const outbox = await sendReport('rate_limited');

  await waitFor(() => expect(outbox.getState().entries).toMatchObject([{ state: 'failed' }]));
});

test('loads a reported photo with the image cache disabled', async () => {
  const { image } = await openReportedPhoto();

  expect(image).toHaveProp('cachePolicy', 'none');
});

test('replaces a reported post that was deleted while it was open', async () => {
  const { device, t } = await openReportedPhoto();
  device.server.failNext('GET /moderation/targets/:type/:id', 'not_found');

  device.sockets.emit(MODERATION_CHANNEL, 'moderation:changed', {});

  expect(await screen.findByText(t('errors.not_found'))).toBeOnTheScreen();
});

test('does not request the queue for a user without the moderator role', async () => {
  const device = createTestDevice({ user: {} });

  const { t } = await renderApp(device, { path: 'moderation' });

  expect(screen.getByText(t('moderation.forbidden'))).toBeOnTheScreen();
  expect(device.server.getRequests('GET /moderation/queue')).toEqual([]);
});
