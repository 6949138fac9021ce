import { randomUUID } from 'node:crypto';

export const createEmail = () => `${randomUUID()}@botam.test`;

/** Requests a sign-in code for `email` and returns it from the inbox. */
export async function requestCode(system, email) {
  await system.guest.must.post('/auth/code', { email });
  return system.inbox.codeFor(email);
}

/** Signs in by email over HTTP and returns `{ token, me }`. `fields` are added to the session request. */
export async function signIn(system, email, fields) {
  const code = await requestCode(system, email);
  return system.guest.must.post('/auth/session', { email, code, ...fields });
}
