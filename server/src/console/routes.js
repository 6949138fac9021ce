import { CONTENT_KINDS, DRAFT_SCHEMAS, signOffSchema } from '@botam/domain';
import * as z from 'zod';
import { lockKind } from '../content/queries.js';
import { idParams } from '../http/validate.js';
import { createDraft, deleteDraft, restoreVersion, saveDraft, signRecipe } from './drafts.js';
import { getVersion, listHistory } from './history.js';
import { getItem } from './items.js';
import { getOverview } from './overview.js';
import { publishItem, publishItems, withdrawItem } from './publications.js';
import { listItems } from './queries.js';
import { bulkPublishBody, listQuery, versionBody, versionField, versionParams } from './schemas.js';

const buildReadRoutes = (kind) =>
  [
    { path: `/${kind}`, query: listQuery, handle: ({ db, query }) => listItems(db, kind, query) },
    { path: `/${kind}/:id`, params: idParams, handle: ({ db, params }) => getItem(db, kind, params.id) },
    {
      path: `/${kind}/:id/history`,
      params: idParams,
      handle: async ({ db, params }) => ({ items: await listHistory(db, kind, await getItem(db, kind, params.id)) }),
    },
    {
      path: `/${kind}/:id/versions/:version`,
      params: versionParams,
      handle: async ({ db, params }) => getVersion(db, kind, await getItem(db, kind, params.id), params.version),
    },
  ].map((route) => ({ method: 'get', ...route }));

/** Builds a route whose handler runs under the kind's lock. */
const buildWriteRoute = (kind, { method = 'post', path = '', handle, ...schemas }) => ({
  method,
  path: `/${kind}${path}`,
  ...schemas,
  async handle(context) {
    await lockKind(context.db, kind);
    return handle(context, kind);
  },
});

/** Builds a route that calls `update(context, kind, item)` and responds with the updated item. */
const buildUpdateRoute = (kind, { path = '', update, ...route }) =>
  buildWriteRoute(kind, {
    ...route,
    path: `/:id${path}`,
    params: idParams,
    async handle(context) {
      const { db, params } = context;
      await update(context, kind, await getItem(db, kind, params.id));
      return getItem(db, kind, params.id);
    },
  });

const buildKindRoutes = (kind) => [
  ...buildReadRoutes(kind),
  buildWriteRoute(kind, {
    body: z.object({ data: DRAFT_SCHEMAS[kind] }),
    handle: async (context) => getItem(context.db, kind, await createDraft(context, kind)),
  }),
  buildWriteRoute(kind, { path: '/publish', body: bulkPublishBody, handle: publishItems }),
  buildWriteRoute(kind, {
    method: 'delete',
    path: '/:id',
    params: idParams,
    handle: async ({ db, params }) => deleteDraft(db, await getItem(db, kind, params.id)),
  }),
  buildUpdateRoute(kind, { method: 'put', body: versionBody.extend({ data: DRAFT_SCHEMAS[kind] }), update: saveDraft }),
  buildUpdateRoute(kind, { path: '/publish', body: versionBody, update: publishItem }),
  buildUpdateRoute(kind, { path: '/withdraw', update: withdrawItem }),
  buildUpdateRoute(kind, {
    path: '/restore',
    body: versionBody.extend({ sourceVersion: versionField }),
    update: restoreVersion,
  }),
];

export const consoleRoutes = [
  { method: 'get', path: '/overview', handle: getOverview },
  ...Object.keys(CONTENT_KINDS).flatMap(buildKindRoutes),
  buildUpdateRoute('recipes', {
    path: '/sign-off',
    body: versionBody.extend({ signOff: signOffSchema }),
    update: signRecipe,
  }),
].map((route) => ({ ...route, path: `/console${route.path}`, access: 'editor' }));
