import { ERROR_STATUS, Refusal } from '@botam/domain';
import { isConnectionError } from '../db/database.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  // Express and its body parser mark what is the sender's fault with a status.
  if (error.status >= 400 && error.status < 500) {
    return new Refusal({ 404: 'not_found', 413: 'too_large' }[error.status] ?? 'invalid');
  }
  return new Refusal(isConnectionError(error) ? 'unavailable' : 'internal');
}

export const replyWithError = (log) => (error, request, response, next) => {
  if (response.headersSent) return next(error);

  const { code, details } = asRefusal(error);
  const status = ERROR_STATUS[code];
  // The route's pattern, not the address, which can hold her position.
  if (status >= 500) log.error({ error, method: request.method, route: request.route?.path }, 'a request failed');
  if (details.retryAfter) response.set('Retry-After', String(details.retryAfter));
  return response.status(status).json({ error: { code, ...details } });
};
