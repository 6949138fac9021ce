import { deleteSourceNotices, deleteTargetNotices } from '../notices/writes.js';
import { describeAnswers, findVisibleAnswer, updateAnswerHidden } from './answerQueries.js';
import { describeQuestions, findThreadQuestion, updateQuestionHidden } from './questionQueries.js';
import { emitThreadChanged } from './threadEvents.js';

// Visibility is checked without the reporter's blocks: a block may reach the server before the report queued with it.
const NO_VIEWER = null;

export const reportTargets = {
  question: {
    async isVisible({ db }, id) {
      const question = await findThreadQuestion(db, NO_VIEWER, id);
      return Boolean(question) && !question.deleted;
    },
    describe: ({ db }, ids) => describeQuestions(db, ids),
    async setHidden(context, id, hidden) {
      await updateQuestionHidden(context.db, id, hidden);
      if (hidden) await deleteTargetNotices(context, id);
      emitThreadChanged(context, id);
    },
  },

  answer: {
    isVisible: async ({ db }, id) => Boolean(await findVisibleAnswer(db, NO_VIEWER, id)),
    describe: ({ db }, ids) => describeAnswers(db, ids),
    async setHidden(context, id, hidden) {
      const updated = await updateAnswerHidden(context.db, id, hidden);
      if (!updated) return;
      if (hidden) await deleteSourceNotices(context, id);
      emitThreadChanged(context, updated.questionId);
    },
  },
};
