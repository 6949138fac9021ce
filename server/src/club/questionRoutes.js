import { clubIdField, newQuestionSchema, optionalText, QUESTION_SEARCH_MAX, QUESTION_TOPICS } from '@botam/domain';
import * as z from 'zod';
import { cursorQuery } from '../db/cursorPages.js';
import { perDay } from '../http/rateLimit.js';
import { idParams, orNotFound } from '../http/validate.js';
import { listAnswers } from './answerQueries.js';
import { createQuestion } from './createPosts.js';
import { deleteOwnQuestions } from './deletePosts.js';
import { listQuestions } from './feedQueries.js';
import { findThreadQuestion, listOwnQuestions } from './questionQueries.js';

const feedQuery = cursorQuery.extend({
  clubId: clubIdField.optional(),
  topic: z.enum(QUESTION_TOPICS).optional(),
  unanswered: z.stringbool().default(false),
  search: optionalText(QUESTION_SEARCH_MAX).default(''),
});

export const questionRoutes = [
  {
    method: 'get',
    path: '/questions',
    access: 'account',
    query: feedQuery,
    handle: ({ db, user, query }) => listQuestions(db, user.id, query),
  },
  {
    method: 'post',
    path: '/questions',
    access: 'poster',
    body: newQuestionSchema,
    queued: true,
    limit: perDay('questions', 30),
    handle: (context) => createQuestion(context, context.body),
  },
  {
    method: 'get',
    path: '/questions/:id',
    access: 'account',
    params: idParams,
    query: cursorQuery,
    async handle({ db, user, params, query }) {
      const question = orNotFound(await findThreadQuestion(db, user.id, params.id));
      return { question, ...(await listAnswers(db, user.id, params.id, query.cursor)) };
    },
  },
  {
    method: 'delete',
    path: '/questions/:id',
    access: 'account',
    params: idParams,
    queued: true,
    limit: perDay('question-deletions', 1000),
    handle: (context) => deleteOwnQuestions(context, context.params.id),
  },
  {
    method: 'get',
    path: '/me/questions',
    access: 'account',
    query: cursorQuery,
    handle: ({ db, user, query }) => listOwnQuestions(db, user.id, query.cursor),
  },
];
