import { clubIdField } from '@botam/domain';
import * as z from 'zod';
import { perHour } from '../http/rateLimit.js';
import { listClubs } from './membershipQueries.js';
import { setMembership } from './memberships.js';

export const membershipRoutes = [
  {
    method: 'get',
    path: '/me/clubs',
    access: 'account',
    // No member list or count: in a small club either would identify an anonymous asker.
    handle: async ({ db, user }) => ({ items: await listClubs(db, user.id) }),
  },
  {
    method: 'put',
    path: '/me/clubs/:id',
    access: 'account',
    params: z.object({ id: clubIdField }),
    body: z.strictObject({ joined: z.boolean() }),
    queued: true,
    limit: perHour('memberships', 200),
    handle: (context) => setMembership(context, context.params.id, context.body.joined),
  },
];
