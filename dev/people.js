import { randomUUID } from 'node:crypto';
import { patchProfile, startPregnancy, startWithBirth } from '@botam/domain';
import { grantRole } from '@botam/server/src/auth/queries.js';
import { openSession } from '@botam/server/src/auth/sessions.js';
import { createApiClient } from './apiClient.js';

/** The changes that give a mother a `dueDate`, or a `birthDate` and `babies` by name, and the rest as her profile. */
export function stageChanges({ dueDate = null, birthDate, babies = [''], ...profile }, now) {
  const birth = { birthDate, dueDate, babies: babies.map((name) => ({ name, sex: 'unset' })) };
  return [
    ...(birthDate ? startWithBirth(randomUUID(), birth, now) : []),
    ...(dueDate && !birthDate ? [startPregnancy(randomUUID(), dueDate, now)] : []),
    ...(Object.keys(profile).length > 0 ? [patchProfile(profile)] : []),
  ];
}

/** Makes an account, with `details` as for `stageChanges`. Gives an API client for it, with its `id` and `email`. */
export async function createPerson(
  { url, db, clock },
  { email = `${randomUUID()}@botam.test`, role = 'mother', ...details } = {},
) {
  const now = clock.now();
  const { id } = await grantRole(db, { email, role, now });
  const client = createApiClient(url, await openSession(db, id, now));

  const changes = stageChanges(details, now);
  if (changes.length > 0) await client.change(changes);
  return { ...client, id, email };
}
