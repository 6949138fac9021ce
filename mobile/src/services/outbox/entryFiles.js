import * as z from 'zod';
import { WRITE_KINDS } from './kinds.js';

const PREFIX = 'outbox:';

// Attempts and the states 'sending' and 'sent' are not kept. After a restart the entry is simply sent again.
const entrySchema = z.object({
  id: z.string(),
  position: z.int(),
  kind: z.enum(Object.keys(WRITE_KINDS)),
  payload: z.looseObject({}),
  dependsOn: z.string().optional(),
  createdAt: z.number(),
  queuedAt: z.number(),
  state: z.enum(['waiting', 'failed']),
  error: z.object({ code: z.string(), details: z.looseObject({}).optional() }).optional(),
});

/** Each entry is a value of its own, so that writing one cannot damage another. */
export const entryFiles = (area) => ({
  async readAll() {
    const keys = (await area.keys()).filter((key) => key.startsWith(PREFIX));
    const entries = await Promise.all(keys.map((key) => area.read(key, entrySchema)));
    return entries.filter(Boolean).sort((a, b) => a.position - b.position);
  },
  write: (entry) => area.write(PREFIX + entry.id, entry),
  remove: (entry) => area.remove(PREFIX + entry.id),
});
