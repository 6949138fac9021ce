import * as z from 'zod';
import { pageQuery } from '../db/numberedPages.js';
import { idParams, orNotFound } from '../http/validate.js';
import { listProblems, resolveProblem } from './problemQueries.js';

export const problemRoutes = [
  {
    method: 'get',
    path: '/console/room-problems',
    access: 'editor',
    query: pageQuery.extend({ state: z.enum(['open', 'actioned', 'dismissed']).default('open') }),
    handle: ({ db, query }) => listProblems(db, query),
  },
  {
    method: 'post',
    path: '/console/room-problems/:id/resolve',
    access: 'editor',
    params: idParams,
    body: z.object({ state: z.enum(['actioned', 'dismissed']) }),
    async handle(context) {
      orNotFound(await resolveProblem(context, context.params.id, context.body.state));
    },
  },
];
