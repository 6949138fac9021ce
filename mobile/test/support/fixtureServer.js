import { ERROR_STATUS, Refusal } from '@botam/domain';

const ERROR_CODES = { 401: 'signed_out', 429: 'rate_limited', 500: 'internal' };

const pendingReleases = [];
afterEach(() => {
  for (const release of pendingReleases.splice(0)) release();
});

/** Returns the path parameters when `request` matches a route such as 'GET /rooms/:id', otherwise null. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

function parseRequest({ method, url, params, data, headers }) {
  return {
    method: method.toUpperCase(),
    path: url,
    query: params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.get('Authorization')?.replace('Bearer ', ''),
    writeId: headers.get('Idempotency-Key'),
  };
}

const createErrorResponse = (code, details) => ({ status: ERROR_STATUS[code], data: { error: { code, ...details } } });

/** An in-memory API behind an axios adapter. It returns fixtures, and can delay, time out or fail a request. */
export function createFixtureServer() {
  const handlers = [];
  const interceptors = [];
  const requests = [];
  let isOnline = true;

  async function handleRequest(request) {
    const handler = handlers.find(({ route }) => matchRoute(route, request));
    if (!handler) return createErrorResponse('not_found');
    try {
      const data = await handler.handle({ ...request, params: matchRoute(handler.route, request) });
      return data === undefined ? { status: 204 } : { status: 200, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return createErrorResponse(error.code, error.details);
    }
  }

  function interceptOnce(route, intercept) {
    interceptors.push({ route, intercept });
  }

  return {
    async httpAdapter(config) {
      if (!isOnline) throw new Error('Network Error');
      const request = parseRequest(config);
      requests.push(request);

      const index = interceptors.findIndex(({ route }) => matchRoute(route, request));
      const respond = index === -1 ? handleRequest : interceptors.splice(index, 1)[0].intercept;
      return { headers: {}, config, ...(await respond(request)) };
    },

    /** `handle({ params, query, body, token, writeId })` returns the JSON body or throws a Refusal. The last one wins. */
    addRoute: (route, handle) => handlers.unshift({ route, handle }),

    getRequests: (route) => requests.filter((request) => matchRoute(route, request)),

    setOnline(value) {
      isOnline = value;
    },

    /** Fails the next request to `route` with a status (401, 429 or 500) or an error code. */
    failNext: (route, statusOrCode, details) =>
      interceptOnce(route, () => createErrorResponse(ERROR_CODES[statusOrCode] ?? statusOrCode, details)),

    /** Handles the next request to `route`, then loses the response. */
    timeOutNext: (route) =>
      interceptOnce(route, async (request) => {
        await handleRequest(request);
        throw Object.assign(new Error('timeout exceeded'), { code: 'ECONNABORTED' });
      }),

    /** Handles the next request to `route`, and holds the response until the returned function is called. */
    delayNext(route) {
      let release;
      const released = new Promise((resolve) => {
        release = resolve;
      });
      interceptOnce(route, async (request) => {
        const response = await handleRequest(request);
        await released;
        return response;
      });
      pendingReleases.push(release);
      return release;
    },
  };
}
