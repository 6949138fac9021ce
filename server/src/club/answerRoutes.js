import { newAnswerSchema, Refusal } from '@botam/domain';
import * as z from 'zod';
import { cursorQuery } from '../db/cursorPages.js';
import { perDay, perHour } from '../http/rateLimit.js';
import { idParams, orNotFound } from '../http/validate.js';
import { findVisibleAnswer, listOwnAnswers, updateThanks } from './answerQueries.js';
import { createAnswer } from './createPosts.js';
import { deleteOwnAnswers } from './deletePosts.js';
import { emitToThread } from './threadEvents.js';

async function setThanks(context) {
  const { db, user, params, body } = context;
  const { questionId, isOwn } = orNotFound(await findVisibleAnswer(db, user.id, params.id));
  if (isOwn) throw new Refusal('forbidden');

  const updated = await updateThanks(db, user.id, params.id, body.thanked);
  if (!updated) return;
  // The acting user's app adjusts the count itself, and would apply the change twice with the event.
  emitToThread(context, questionId, 'answer:thanks', { answerId: params.id, ...updated }, [user.id]);
}

export const answerRoutes = [
  {
    method: 'post',
    path: '/questions/:id/answers',
    access: 'poster',
    params: idParams,
    body: newAnswerSchema,
    queued: true,
    limit: perHour('answers', 120),
    handle: (context) => createAnswer(context, { ...context.body, questionId: context.params.id }),
  },
  {
    method: 'delete',
    path: '/answers/:id',
    access: 'account',
    params: idParams,
    queued: true,
    limit: perDay('answer-deletions', 1000),
    handle: (context) => deleteOwnAnswers(context, { answerId: context.params.id }),
  },
  {
    method: 'put',
    path: '/answers/:id/thanks',
    access: 'poster',
    params: idParams,
    body: z.strictObject({ thanked: z.boolean() }),
    queued: true,
    limit: perHour('thanks', 600),
    handle: setThanks,
  },
  {
    method: 'get',
    path: '/me/answers',
    access: 'account',
    query: cursorQuery,
    handle: ({ db, user, query }) => listOwnAnswers(db, user.id, query.cursor),
  },
];
