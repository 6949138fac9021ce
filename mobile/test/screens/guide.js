import { applyChanges, createChecklist, patchRecord } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import MiniSearch from 'minisearch';
import { Linking } from 'react-native';
import { renderApp } from '../support/renderApp.js';
import { createTestDevice, inDays } from '../support/testDevice.js';

const PREGNANT = { dueDate: inDays(50) };

const pressButton = async (name) => fireEvent.press(await screen.findByLabelText(name));

describe('the article reader', () => {
  function renderArticle(body) {
    const text = { ru: 'Статья' };
    const article = { id: '1', key: 'sample', section: 'tradition', title: text, summary: text, body: { ru: body } };
    return renderApp(createTestDevice({ guest: {}, library: { articles: [article] } }), { path: 'articles/sample' });
  }

  test('opens an https link in the in-app browser', async () => {
    await renderArticle('[Источник](https://botam.test/source)');
    fireEvent.press(await screen.findByRole('link', { name: 'Источник' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://botam.test/source');
  });

  test('renders links with other schemes as plain text', async () => {
    await renderArticle('[Сайт](http://botam.test) [Скрипт](javascript:void(0))');
    await screen.findByText('Сайт');

    expect(screen.queryByRole('link')).toBeNull();
  });

  test('renders raw HTML as plain text', async () => {
    await renderArticle('<div>Текст</div>');

    expect(await screen.findByText('<div>Текст</div>')).toBeOnTheScreen();
  });

  test('renders a list inside a quote', async () => {
    await renderArticle('> - Пункт');

    expect(await screen.findByText('Пункт')).toBeOnTheScreen();
  });
});

test('dials 103, 112 and 111 on a first launch without a connection', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { t } = await renderApp(createTestDevice({ guest: PREGNANT, online: false }), { path: 'when-to-call' });

  await pressButton(t('whenToCall.callAmbulance'));
  await pressButton(/112/);
  await pressButton(/111/);

  expect(openUrl.mock.calls).toEqual([['tel:103'], ['tel:112'], ['tel:111']]);
});

test('builds the search index only after the search field is focused', async () => {
  const addDocument = jest.spyOn(MiniSearch.prototype, 'add');
  const { t } = await renderApp(createTestDevice({ guest: PREGNANT }), { path: 'guide' });
  await screen.findByText('Сумка в роддом');
  expect(addDocument).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText(t('guide.search')), 'focus');

  await waitFor(() => expect(addDocument).toHaveBeenCalled());
});

describe('an ended pregnancy', () => {
  /** Ends the pregnancy on the server, as another phone would, and makes `device` sync. */
  function endPregnancy(device) {
    const { snapshot } = device.account;
    const [pregnancyId] = Object.keys(snapshot.pregnancies);
    device.account.snapshot = applyChanges(snapshot, [patchRecord('pregnancies', pregnancyId, { status: 'ended' })]);
    device.setOnline(true);
  }

  test('clears open search results', async () => {
    const device = createTestDevice({ user: PREGNANT });
    const { t } = await renderApp(device, { path: 'guide' });
    fireEvent.changeText(await screen.findByLabelText(t('guide.search')), 'манты');
    await screen.findByText('Манты с тыквой');

    endPregnancy(device);

    expect(await screen.findByText(t('guide.noResultsTitle'))).toBeOnTheScreen();
  });

  test('clears search results on a covered screen', async () => {
    const device = createTestDevice({ user: PREGNANT });
    const { t } = await renderApp(device, { path: 'guide' });
    fireEvent.changeText(await screen.findByLabelText(t('guide.search')), 'манты');
    await screen.findByText('Манты с тыквой');
    fireEvent.press(screen.getByLabelText(t('profile.title')));

    endPregnancy(device);

    const countResults = () => screen.queryAllByText('Манты с тыквой', { includeHiddenElements: true }).length;
    await waitFor(() => expect(countResults()).toBe(0));
  });

  test.each([
    ['names', 'Имена'],
    ['recipes', 'Рецепты'],
    ['checklists', 'Списки'],
    ['traditions', 'Традиции'],
    ['checklist-templates/hospital-bag', 'Сумка в роддом'],
  ])('hides the deep-linked page %s', async (path, title) => {
    const device = createTestDevice({ user: PREGNANT });
    const { t } = await renderApp(device, { path });
    await screen.findByText(title);

    endPregnancy(device);

    expect(await screen.findByText(t('guide.unavailableTitle'))).toBeOnTheScreen();
    expect(screen.queryByText(title)).toBeNull();
  });
});

describe('adding a checklist item', () => {
  async function typeNewItem(text) {
    const device = createTestDevice({ user: PREGNANT });
    const id = device.services.newId();
    const creation = createChecklist(id, { text: 'Аптека' }, device.clock.now());
    device.account.snapshot = applyChanges(device.account.snapshot, [creation]);

    const { t } = await renderApp(device, { path: `checklists/${id}` });
    const field = await screen.findByLabelText(t('checklists.newItem'));
    fireEvent.changeText(field, text);
    return { device, field, t };
  }

  test('saves one item when submitted twice', async () => {
    const { field } = await typeNewItem('Градусник');
    fireEvent(field, 'submitEditing');
    fireEvent(field, 'submitEditing');
    await waitFor(() => expect(field).toHaveDisplayValue(''));

    expect(await screen.findAllByLabelText('Градусник')).toHaveLength(1);
  });

  test('keeps the typed text when storage is full', async () => {
    const { device, field, t } = await typeNewItem('Градусник');
    device.services.storage.limits.maxTotalBytes = 0;
    fireEvent(field, 'submitEditing');
    await screen.findByText(t('errors.storage_full'));

    expect(field).toHaveDisplayValue('Градусник');
  });
});

test('closes the new checklist sheet when the save fails, so that the error is visible', async () => {
  const device = createTestDevice({ guest: PREGNANT });
  const { t } = await renderApp(device, { path: 'checklists' });
  fireEvent.press(screen.getByLabelText(t('checklists.newList')));
  fireEvent.changeText(await screen.findByLabelText(t('checklists.textLabels.checklists')), 'Аптека');
  jest.spyOn(device.services.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));

  fireEvent.press(screen.getByLabelText(t('common.save')));

  await screen.findByText(t('errors.storage_full'));
  await waitFor(() => expect(screen.queryByLabelText(t('common.save'))).not.toBeOnTheScreen());
});
