import { noticeIdsSchema, pushRegistrationSchema, uuid } from '@botam/domain';
import * as z from 'zod';
import { perHour } from '../http/rateLimit.js';
import { orNotFound } from '../http/validate.js';
import {
  findPushToken,
  insertDeliveries,
  listNotices,
  listUndeliveredNotices,
  markNoticesRead,
  upsertPushToken,
} from './queries.js';
import { emitNoticesChanged } from './writes.js';

const tokenParams = z.object({ token: uuid });

/** Returns `params.token` if it is bound to the request's session, and refuses with 404 otherwise. */
async function requirePushToken({ db, user, params }) {
  return orNotFound(await findPushToken(db, { token: params.token, sessionHash: user.tokenHash })).token;
}

export const noticeRoutes = [
  {
    method: 'get',
    path: '/notices',
    access: 'account',
    handle: async ({ db, user }) => ({ items: await listNotices(db, user.id) }),
  },
  {
    method: 'post',
    path: '/notices/read',
    access: 'account',
    body: noticeIdsSchema,
    queued: true,
    limit: perHour('notice-reads', 1000),
    async handle(context) {
      const { db, user, body } = context;
      const rowCount = await markNoticesRead(db, user.id, body.ids);
      if (rowCount > 0) emitNoticesChanged(context, user.id);
    },
  },
  {
    method: 'put',
    path: '/push-tokens/:token',
    access: 'account',
    params: tokenParams,
    body: pushRegistrationSchema,
    limit: perHour('push-tokens', 60),
    handle: ({ db, user, params, body }) =>
      upsertPushToken(db, { token: params.token, sessionHash: user.tokenHash, platform: body.platform }),
  },
  {
    method: 'get',
    path: '/push-tokens/:token/notices',
    access: 'account',
    params: tokenParams,
    async handle(context) {
      const { db, user } = context;
      const token = await requirePushToken(context);
      return { items: await listUndeliveredNotices(db, { token, userId: user.id }) };
    },
  },
  {
    method: 'post',
    path: '/push-tokens/:token/deliveries',
    access: 'account',
    params: tokenParams,
    body: noticeIdsSchema,
    limit: perHour('notice-deliveries', 1000),
    async handle(context) {
      const { db, user, body } = context;
      const token = await requirePushToken(context);
      await insertDeliveries(db, { token, userId: user.id, ids: body.ids });
    },
  },
];
