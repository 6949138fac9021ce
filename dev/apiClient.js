import { randomUUID } from 'node:crypto';

/**
 * Calls the API as the holder of `token`, for demo data, tests and benchmarks. A call gives
 * `{ status, headers, body }`. The calls under `must` give the body, and throw unless the server agreed.
 */
export function createApiClient(url, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Uint8Array);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(method !== 'GET' && { 'Idempotency-Key': randomUUID() }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: gotJson ? JSON.parse(bytes) : bytes };
  }

  async function mustCall(method, path, ...rest) {
    const { status, body } = await call(method, path, ...rest);
    if (status >= 400) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  const verbs = (send) => ({
    get: (path, headers) => send('GET', path, undefined, headers),
    delete: (path, headers) => send('DELETE', path, undefined, headers),
    post: (...request) => send('POST', ...request),
    put: (...request) => send('PUT', ...request),
  });

  return {
    token,
    ...verbs(call),
    must: verbs(mustCall),
    change: (...changes) => mustCall('POST', '/me/changes', { changes: changes.flat() }),
  };
}
