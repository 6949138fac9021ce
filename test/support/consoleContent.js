/** Returns the first item of `kind` that the console's search finds for `text`, with its full data and its `route`. */
export async function findContentItem(editor, kind, text) {
  const { items } = await editor.must.get(`/console/${kind}?${new URLSearchParams({ q: text })}`);
  const route = `${kind}/${items[0].id}`;
  return { route, ...(await editor.must.get(`/console/${route}`)) };
}

/** Saves a new version of `item` through the API, with `changes` applied to its data. */
export const saveContentItem = (editor, { route, version, data }, changes) =>
  editor.must.put(`/console/${route}`, { version, data: { ...data, ...changes } });

/** Clicks the button `name`, and then the button of the same name in its confirmation dialog. */
export async function clickAndConfirm({ page, button }, name) {
  await button(name).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Opens the card of week 33 as a new editor. */
export async function openCardEditor({ system, openConsole }) {
  const editor = await system.person({ role: 'editor' });
  const card = await findContentItem(editor, 'cards', 'изжога');
  return { editor, card, browser: await openConsole({ person: editor, path: card.route }) };
}
