import { readFile } from 'node:fs/promises';

export const buildText = (text) => ({ kk: `${text} (қаз)`, ru: text });

export const RULE_SET = JSON.parse(await readFile(new URL('../../../content/rule-sets/2026.json', import.meta.url)));

export const SIGN_OFF = { reviewer: 'Тест', credential: buildText('педиатр'), date: '2027-01-05' };

export const buildCard = (index, overrides) => ({
  stage: 'baby',
  index,
  action: buildText('Отдохните'),
  mother: buildText('О маме'),
  baby: buildText('О малыше'),
  word: buildText('Слово'),
  wordNote: buildText('Пояснение'),
  ...overrides,
});

export const buildArticle = (title = 'Статья', overrides = {}) => ({
  section: 'tradition',
  title: buildText(title),
  summary: buildText('Кратко'),
  body: buildText('Текст'),
  ...overrides,
});

export const buildRecipe = (overrides) => ({
  title: buildText('Пюре'),
  minAgeMonths: 6,
  minutes: 15,
  texture: 'puree',
  allergens: [],
  ingredients: [buildText('Тыква')],
  steps: buildText('Сварите'),
  ...overrides,
});

export const buildName = (name) => ({
  name: { kk: name, ru: name },
  sex: 'f',
  origin: 'turkic',
  meaning: buildText('Значение'),
});

export const buildRuleSet = (year, overrides) => ({ ...RULE_SET, year, version: `${year}.1`, ...overrides });

/** Wraps the console routes of one kind. `create`, `createPublished` and the readers return bodies; the rest, responses. */
export function createContentClient(editor, kind) {
  const path = `/console/${kind}`;
  const create = (data) => editor.must.post(path, { data });

  return {
    create,
    async createPublished(data) {
      const { id, version } = await create(data);
      return editor.must.post(`${path}/${id}/publish`, { version });
    },
    get: ({ id }, suffix = '') => editor.must.get(`${path}/${id}${suffix}`),
    list: (query) => editor.must.get(`${path}?${new URLSearchParams(query)}`),
    findInLibrary: async ({ id }) => (await editor.must.get(`/${kind}`)).find((item) => item.id === id),
    save: ({ id, version }, data) => editor.put(`${path}/${id}`, { version, data }),
    publish: ({ id, version }) => editor.post(`${path}/${id}/publish`, { version }),
    publishMany: (items) => editor.post(`${path}/publish`, { items }),
    withdraw: ({ id }) => editor.post(`${path}/${id}/withdraw`),
    restore: ({ id, version }, sourceVersion) => editor.post(`${path}/${id}/restore`, { version, sourceVersion }),
    sign: ({ id, version }, signOff = SIGN_OFF) => editor.post(`${path}/${id}/sign-off`, { version, signOff }),
    delete: ({ id }) => editor.delete(`${path}/${id}`),
  };
}

/** Returns `[status, error code]` of a response. */
export const getRefusal = ({ status, body }) => [status, body.error?.code];
