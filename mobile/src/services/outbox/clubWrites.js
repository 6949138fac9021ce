import {
  deleteAnswer,
  deleteQuestion,
  postAnswer,
  postQuestion,
  putBlock,
  putMembership,
  putThanks,
} from '../../api/club.js';
import { appendCachedAnswer, getListKey, prependCachedQuestion, updateCachedItems } from '../../store/clubCache.js';
import { PROFILE_SUBJECT } from './recordWrites.js';

const omitItem = (items, id) => items.filter((item) => item.id !== id);

const getThreadSubjects = ({ questionId }) => [`thread:${questionId}`];

const refreshLists = (cache, listNames) => Promise.all(listNames.map((name) => cache.refresh(getListKey(name))));

/**
 * Defines a write that changes existing lists. `updates[listName](items, payload)` must be idempotent: screens apply it
 * while the write is queued, and `settle` applies it to the cache, so the result holds even if the refetch fails.
 */
const defineListWrite = (write) => ({
  ...write,
  async settle(payload, { cache }) {
    for (const [listName, update] of Object.entries(write.updates)) {
      updateCachedItems(cache, listName, (items) => update(items, payload));
    }
    await refreshLists(cache, [...Object.keys(write.updates), ...(write.dependentLists ?? [])]);
  },
});

function applyThanks(answer, { answerId, thanked }) {
  if (answer.id !== answerId || Boolean(answer.thanked) === thanked) return answer;
  return { ...answer, thanked, thankCount: answer.thankCount + (thanked ? 1 : -1) };
}

/** An anonymous post has no `authorId`, so blocking a user never removes one. */
function omitBlockedPosts(posts, { kind, id, blocked }) {
  if (!blocked) return posts;
  return kind === 'user' ? posts.filter(({ authorId }) => authorId !== id) : omitItem(posts, id);
}

// The payload of 'question' and 'answer' is the post as a list shows it.
export const CLUB_WRITES = {
  question: {
    subjects: ({ id }) => getThreadSubjects({ questionId: id }),
    follows: [PROFILE_SUBJECT],
    send: postQuestion,
    preview: ({ title, body }) => `${title}\n${body}`.trim(),
    async settle(question, { cache }) {
      prependCachedQuestion(cache, question);
      await refreshLists(cache, ['questions', 'clubs']);
    },
  },

  answer: {
    subjects: getThreadSubjects,
    follows: [PROFILE_SUBJECT],
    send: postAnswer,
    preview: ({ body }) => body,
    async settle(answer, { cache }) {
      appendCachedAnswer(cache, answer.questionId, answer);
      await refreshLists(cache, ['thread', 'questions', 'ownAnswers']);
    },
  },

  questionDeletion: defineListWrite({
    isPrivate: true,
    subjects: getThreadSubjects,
    send: deleteQuestion,
    updates: { questions: (questions, { questionId }) => omitItem(questions, questionId) },
    dependentLists: ['thread', 'ownAnswers', 'clubs'],
  }),

  answerDeletion: defineListWrite({
    isPrivate: true,
    subjects: getThreadSubjects,
    send: deleteAnswer,
    updates: {
      thread: (answers, { answerId }) => omitItem(answers, answerId),
      ownAnswers: (answers, { answerId }) => omitItem(answers, answerId),
    },
    dependentLists: ['questions'],
  }),

  thanks: defineListWrite({
    subjects: ({ answerId }) => [`thanks:${answerId}`],
    send: putThanks,
    updates: { thread: (answers, payload) => answers.map((answer) => applyThanks(answer, payload)) },
  }),

  block: defineListWrite({
    isPrivate: true,
    subjects: ({ id }) => [`block:${id}`],
    send: putBlock,
    updates: {
      questions: omitBlockedPosts,
      thread: omitBlockedPosts,
      blocks: (blocks, { blocked, ...block }) => [...(blocked ? [block] : []), ...omitItem(blocks, block.id)],
    },
    dependentLists: ['ownAnswers', 'clubs'],
  }),

  membership: defineListWrite({
    isPrivate: true,
    // The server checks a month club against the stage, so earlier changes to the pregnancy are sent first.
    subjects: ({ clubId, pregnancyId }) => [pregnancyId ? `pregnancies:${pregnancyId}` : `membership:${clubId}`],
    send: putMembership,
    updates: {
      clubs(clubs, { clubId, joined }) {
        if (!joined) return omitItem(clubs, clubId);
        return clubs.some(({ id }) => id === clubId) ? clubs : [...clubs, { id: clubId }];
      },
    },
  }),
};
