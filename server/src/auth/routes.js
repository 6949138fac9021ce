import { codeRequestSchema, RESEND_SECONDS, sessionRequestSchema } from '@botam/domain';
import { readSnapshot } from '../profile/queries.js';
import { sessionChannel } from '../realtime/createRealtime.js';
import { redeemCode, sendCode } from './codes.js';
import { deleteSession, findOrCreateUser } from './queries.js';
import { openSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'get',
    path: '/auth/methods',
    access: 'public',
    handle: ({ sms }) => ({ methods: sms ? ['phone', 'email'] : ['email'] }),
  },
  {
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: codeRequestSchema,
    // A slow mail server must not hold a database connection.
    transaction: false,
    async handle(context) {
      await sendCode(context, context.body);
      return { resendAfter: RESEND_SECONDS };
    },
  },
  {
    method: 'post',
    path: '/auth/session',
    access: 'public',
    body: sessionRequestSchema,
    // A wrong try has to stay counted although the request is refused.
    transaction: false,
    async handle(context) {
      const { body, now } = context;
      await redeemCode(context, body);
      return context.db.transaction(async (db) => {
        const { id } = await findOrCreateUser(db, { ...body, now });
        return { token: await openSession(db, id, now), me: await readSnapshot(db, id) };
      });
    },
  },
  {
    method: 'delete',
    path: '/auth/session',
    access: 'account',
    async handle({ db, user, realtime, afterCommit }) {
      await deleteSession(db, user.tokenHash);
      afterCommit(() => realtime.disconnect(sessionChannel(user.tokenHash)));
    },
  },
];
