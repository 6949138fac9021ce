import { randomUUID } from 'node:crypto';
import { grantRole } from '@botam/server/src/auth/queries.js';
import { openSession } from '@botam/server/src/auth/sessions.js';
import { createApiClient } from './apiClient.js';
import { createStageChanges } from './stageChanges.js';

/** Creates an account from `details` (see `createStageChanges`). Returns its API client, with `id` and `email`. */
export async function createPerson(
  { url, db, clock },
  { email = `${randomUUID()}@botam.test`, role = 'mother', ...details } = {},
) {
  const now = clock.now();
  const { id } = await grantRole(db, { email, role, now });
  const client = createApiClient(url, await openSession(db, id, now));

  const changes = createStageChanges(details, now);
  if (changes.length > 0) await client.change(changes);
  return { ...client, id, email };
}
