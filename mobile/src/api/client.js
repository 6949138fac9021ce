import { Refusal } from '@botam/domain';
import axios from 'axios';

const TIMEOUT_MS = 20_000;

/**
 * Anything but the API's own JSON came from something in between, such as a Wi-Fi login page or a proxy, and says
 * nothing about her session or her write. `status` is set only when the API itself refused.
 */
function refusalFrom(response) {
  const { code, ...details } = response?.data?.error ?? {};
  if (typeof code === 'string') return new Refusal(code, { ...details, status: response.status });
  if (response?.status === 413) return new Refusal('too_large', { status: 413 });
  return new Refusal(response?.status >= 500 ? 'unavailable' : 'offline');
}

const isFromApi = ({ status, data }) => status === 204 || status === 304 || (status < 300 && data instanceof Object);

/** Calls give the reply's data, or throw a Refusal. Each account has a client of its own, with its own token. */
export function createHttp({ apiUrl, httpAdapter }, { getToken, onSignedOut, onReach }) {
  const client = axios.create({
    baseURL: `${apiUrl}/api`,
    timeout: TIMEOUT_MS,
    adapter: httpAdapter,
    validateStatus: null,
  });

  async function request({ headers, ...config }) {
    const token = getToken?.();
    const response = await client
      .request({ ...config, headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) } })
      .catch(() => null);

    const refusal = response && isFromApi(response) ? null : refusalFrom(response);
    onReach(refusal?.code !== 'offline' && refusal?.code !== 'unavailable');
    if (!refusal) return response;
    if (refusal.code === 'signed_out') onSignedOut?.(token);
    throw refusal;
  }

  function verbs(shared) {
    const call = async (config) => (await request({ ...config, headers: { ...shared, ...config.headers } })).data;
    const withBody = (method) => (url, data, config) => call({ method, url, data, ...config });
    const withParams = (method) => (url, params, config) => call({ method, url, params, ...config });
    return { get: withParams('get'), delete: withParams('delete'), post: withBody('post'), put: withBody('put') };
  }

  return { ...verbs(), request, forWrite: (id) => verbs({ 'Idempotency-Key': id }) };
}
