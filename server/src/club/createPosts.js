import { Refusal } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { createNotice } from '../notices/writes.js';
import { findVisibleAnswer, insertAnswer } from './answerQueries.js';
import { findThreadQuestion, insertQuestion } from './questionQueries.js';
import { emitToThread } from './threadEvents.js';

function assertCanPost({ displayName, clubRulesAccepted }) {
  if (!displayName) throw new Refusal('display_name_required');
  if (!clubRulesAccepted) throw new Refusal('club_rules_required');
}

export async function createQuestion({ db, user, now }, question) {
  assertCanPost(user);
  await insertQuestion(db, user.id, question, now);
}

async function notifyAboutAnswer(context, questionId, { answer, askerId, parentAuthorId, blockerIds }) {
  const recipients = [{ userId: parentAuthorId, kind: 'reply' }];
  if (askerId !== parentAuthorId) recipients.push({ userId: askerId, kind: 'answer' });

  for (const recipient of recipients.filter(({ userId }) => !blockerIds.includes(userId))) {
    await createNotice(context, { ...recipient, targetId: questionId, sourceId: answer.id });
  }
}

export async function createAnswer(context, answer) {
  const { db, user, now } = context;
  const { id, questionId } = answer;
  assertCanPost(user);

  const inserted = await insertAnswer(db, user.id, answer, now);
  if (inserted) {
    emitToThread(context, questionId, 'answer:new', { answer: inserted.answer }, inserted.blockerIds);
    await notifyAboutAnswer(context, questionId, inserted);
    return;
  }

  const isDuplicate = Boolean(await findVisibleAnswer(db, user.id, id));
  if (isDuplicate) return;
  orNotFound(await findThreadQuestion(db, user.id, questionId));
  throw new Refusal('thread_closed');
}
