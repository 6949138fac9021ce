import { deleteSourceNotices, deleteTargetNotices } from '../notices/writes.js';
import { deleteAnswers } from './answerQueries.js';
import { eraseQuestions } from './questionQueries.js';
import { emitThreadChanged } from './threadEvents.js';

// Both functions affect only posts of `context.user`. Any other id is a no-op, as a repeated deletion is.

/** `scope` is `{ answerId }`, `{ questionId }`, or `{}` for all of the user's answers. */
export async function deleteOwnAnswers(context, scope) {
  const answers = await deleteAnswers(context.db, context.user.id, scope);
  for (const { id } of answers) await deleteSourceNotices(context, id);
  for (const questionId of new Set(answers.map((answer) => answer.questionId))) emitThreadChanged(context, questionId);
}

/** Deletes one question, or all of the user's without `questionId`, with the user's own answers in those threads. */
export async function deleteOwnQuestions(context, questionId) {
  for (const { id } of await eraseQuestions(context.db, context.user.id, questionId)) {
    await deleteOwnAnswers(context, { questionId: id });
    await deleteSourceNotices(context, id);
    await deleteTargetNotices(context, id);
    emitThreadChanged(context, id);
  }
}
