import { answerRoutes } from './answerRoutes.js';
import { blockRoutes } from './blockRoutes.js';
import { deleteOwnAnswers, deleteOwnQuestions } from './deletePosts.js';
import { membershipRoutes } from './membershipRoutes.js';
import { syncMemberships } from './memberships.js';
import { findThreadQuestion } from './questionQueries.js';
import { questionRoutes } from './questionRoutes.js';
import { reportTargets } from './reportTargets.js';

export const club = {
  routes: [...questionRoutes, ...answerRoutes, ...membershipRoutes, ...blockRoutes],
  channels: {
    thread: async ({ db, user }, questionId) => Boolean(user && (await findThreadQuestion(db, user.id, questionId))),
  },
  reportTargets,
  onStageChange: syncMemberships,

  /** Without `erasePosts` the foreign keys set the posts' `user_id` to null. */
  async onAccountDelete(context) {
    if (!context.query.erasePosts) return;
    await deleteOwnQuestions(context);
    await deleteOwnAnswers(context, {});
  },
};
