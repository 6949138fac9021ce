import { hash } from 'node:crypto';
import { CONTENT_KINDS, findLatestRuleSet } from '@botam/domain';
import * as z from 'zod';
import { orNotFound } from '../http/validate.js';
import { readStamps } from './queries.js';
import { readShelf } from './shelves.js';

/**
 * Answers 304 to a client that has `tag`. Express's own check is passed over, as it gives way to the
 * "Cache-Control: no-cache" that fetch adds to every conditional request.
 */
const unlessKnown = (tag, send) => (response) => {
  response.set({ ETag: `"${tag}"`, 'Cache-Control': 'no-cache' });
  if (response.req.headers['if-none-match']?.includes(`"${tag}"`)) response.status(304).end();
  else send(response);
};

const sendShelf = ({ stamp, json, gzipped }) =>
  unlessKnown(stamp, (response) => {
    response.type('json').vary('Accept-Encoding');
    if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipped);
    else response.send(json);
  });

const FILTERS = {
  cards: z.object({ stage: z.enum(['preg', 'baby']).optional(), index: z.coerce.number().int().optional() }),
};

const shelfRoute = (kind) => ({
  method: 'get',
  path: `/${kind}`,
  access: 'public',
  query: FILTERS[kind],
  async handle({ db, query = {} }) {
    const shelf = await readShelf(db, kind);
    const wanted = Object.entries(query);
    if (wanted.length === 0) return sendShelf(shelf);
    return shelf.items.filter((item) => wanted.every(([field, value]) => item[field] === value));
  },
});

export const libraryRoutes = [
  {
    method: 'get',
    path: '/library',
    access: 'public',
    async handle({ db }) {
      const stamps = await readStamps(db);
      return unlessKnown(hash('sha1', JSON.stringify(stamps)), (response) => response.json({ stamps }));
    },
  },
  ...Object.keys(CONTENT_KINDS).map(shelfRoute),
  {
    method: 'get',
    path: '/rule-sets/:year',
    access: 'public',
    params: z.object({ year: z.coerce.number().int() }),
    async handle({ db, params }) {
      const { items } = await readShelf(db, 'rule-sets');
      return orNotFound(findLatestRuleSet(items.filter(({ year }) => year === params.year)));
    },
  },
];
