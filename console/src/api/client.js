import axios from 'axios';
import { getSession } from '../auth/session.js';

const TIMEOUT_MS = 60_000;

/** `message` is a translation key, because react-admin passes it to `notify`. `details` is the rest of the API error. */
export class ApiError extends Error {
  constructor({ code, ...details }, status) {
    super(`errors.${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

function addAuthorization(config) {
  const session = getSession();
  if (session) config.headers.set('Authorization', `Bearer ${session.token}`, false);
  return config;
}

function throwApiError({ response }) {
  const fallback = { code: response ? 'unavailable' : 'offline' };
  throw new ApiError(response?.data?.error?.code ? response.data.error : fallback, response?.status);
}

/** An axios instance for `/api`. A request resolves to the response body or rejects with an ApiError. */
export const api = axios.create({ baseURL: '/api', timeout: TIMEOUT_MS });
api.interceptors.request.use(addAuthorization);
api.interceptors.response.use((response) => response.data, throwApiError);
