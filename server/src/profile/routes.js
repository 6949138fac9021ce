import { changesRequestSchema } from '@botam/domain';
import * as z from 'zod';
import { perHour } from '../http/rateLimit.js';
import { orNotFound } from '../http/validate.js';
import { userChannel } from '../realtime/createRealtime.js';
import { deleteUser, lockUser, readSnapshot } from './queries.js';
import { saveChanges } from './saveChanges.js';

export const profileRoutes = [
  {
    method: 'get',
    path: '/me',
    access: 'account',
    handle: async ({ db, user }) => orNotFound(await readSnapshot(db, user.id)),
  },
  {
    method: 'post',
    path: '/me/changes',
    access: 'account',
    body: changesRequestSchema,
    queued: true,
    limit: perHour('changes', 3000),
    async handle(context) {
      const { user, body, revision, realtime, afterCommit } = context;
      await saveChanges(context, body);
      afterCommit(() => realtime.emit(userChannel(user.id), 'me:changed', { revision }));
    },
  },
  {
    method: 'delete',
    path: '/me',
    access: 'account',
    query: z.object({ erasePosts: z.stringbool().default(false) }),
    async handle(context) {
      const { db, user, features, realtime, afterCommit } = context;
      await lockUser(db, user.id);
      for (const feature of features) await feature.onAccountDelete?.(context);
      await deleteUser(db, user.id);
      afterCommit(() => realtime.disconnect(userChannel(user.id)));
    },
  },
];
