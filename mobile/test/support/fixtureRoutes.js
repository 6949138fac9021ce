import { randomUUID } from 'node:crypto';
import { applyChanges, emptySnapshot, Refusal } from '@botam/domain';
import starterLibrary from '../../.expo/library-fixture.json';

/** Serves the starter content, with the kinds in `overrides` replaced. Returns what it serves. */
export function addLibraryRoutes(server, overrides) {
  const library = { ...starterLibrary, ...overrides };
  const stamps = Object.fromEntries(Object.keys(library).map((kind) => [kind, randomUUID()]));

  server.addRoute('GET /library', () => ({ stamps }));
  for (const [kind, items] of Object.entries(library)) server.addRoute(`GET /${kind}`, () => items);
  return library;
}

/** Serves sign-in and the private records. Any six-digit code is accepted. */
export function addAccountRoutes(server) {
  const accountsByContact = new Map();
  const accountsByToken = new Map();
  const appliedWriteIds = new Set();

  function createAccount(email, changes = [], profile = {}) {
    const defaults = { id: randomUUID(), email, phone: null, role: 'mother', banned: false, ...profile };
    const account = { snapshot: applyChanges(emptySnapshot(defaults), changes) };
    accountsByContact.set(email, account);
    return account;
  }

  function createToken(account) {
    const token = randomUUID();
    accountsByToken.set(token, account);
    return token;
  }

  function authenticate(token) {
    if (!accountsByToken.has(token)) throw new Refusal('signed_out');
    return accountsByToken.get(token);
  }

  server.addRoute('GET /auth/methods', () => ({ methods: ['phone', 'email'] }));
  server.addRoute('POST /auth/code', () => ({ resendAfter: 30 }));
  server.addRoute('POST /auth/session', ({ body }) => {
    const contact = body.email ?? body.phone;
    const account = accountsByContact.get(contact) ?? createAccount(contact, [], { language: body.language });
    return { token: createToken(account), me: account.snapshot };
  });
  server.addRoute('DELETE /auth/session', ({ token }) => {
    accountsByToken.delete(token);
  });
  server.addRoute('GET /me', ({ token }) => authenticate(token).snapshot);
  server.addRoute('POST /me/changes', ({ token, writeId, body }) => {
    const account = authenticate(token);
    if (!appliedWriteIds.has(writeId)) {
      appliedWriteIds.add(writeId);
      account.snapshot = { ...applyChanges(account.snapshot, body.changes), revision: account.snapshot.revision + 1 };
    }
    return { revision: account.snapshot.revision };
  });

  return { createAccount, createToken, expireTokens: () => accountsByToken.clear() };
}
