import * as z from 'zod';
import { optionalText, requiredText, uuid } from '../input/fields.js';
import { clubIdField } from './clubs.js';

export const QUESTION_TOPICS = ['birth', 'feeding', 'sleep', 'solids', 'other'];

export const QUESTION_TITLE_MAX = 120;
export const POST_BODY_MAX = 3000;
export const MAX_ANSWERS_PER_QUESTION = 1000;
export const MAX_BLOCKS_PER_KIND = 500;

export const questionFormSchema = z.strictObject({
  title: z
    .string()
    .overwrite((title) => title.replace(/\s+/g, ' '))
    .pipe(requiredText(QUESTION_TITLE_MAX)),
  body: optionalText(POST_BODY_MAX).default(''),
  topic: z.enum(QUESTION_TOPICS),
  clubId: clubIdField.nullable().default(null),
  anonymous: z.boolean().default(false),
});

export const newQuestionSchema = questionFormSchema.extend({ id: uuid });

export const answerFormSchema = z.strictObject({
  body: requiredText(POST_BODY_MAX),
  replyToId: uuid.nullable().default(null),
});

export const newAnswerSchema = answerFormSchema.extend({ id: uuid });
