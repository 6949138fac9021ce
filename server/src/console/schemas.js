import {
  ARTICLE_SECTIONS,
  CONTENT_STATUSES,
  LANGUAGES,
  MAX_CONTENT_PAGE_SIZE,
  optionalText,
  uuid,
} from '@botam/domain';
import * as z from 'zod';
import { buildPageQuery } from '../db/numberedPages.js';

export const versionField = z.int32().min(1);

export const versionBody = z.object({ version: versionField });

export const versionParams = z.object({ id: uuid, version: z.coerce.number().pipe(versionField) });

export const bulkPublishBody = z.object({
  items: z
    .array(versionBody.extend({ id: uuid }))
    .min(1)
    .max(MAX_CONTENT_PAGE_SIZE),
});

export const listQuery = buildPageQuery({ defaultSize: MAX_CONTENT_PAGE_SIZE, maxSize: MAX_CONTENT_PAGE_SIZE }).extend({
  q: optionalText(500).default(''),
  status: z.enum([...CONTENT_STATUSES, 'unsigned']).optional(),
  section: z.enum(ARTICLE_SECTIONS).optional(),
  language: z.enum(LANGUAGES).default('ru'),
  sort: z.enum(['title', 'updatedAt']).default('title'),
  order: z.enum(['ASC', 'DESC']).default('ASC'),
});
