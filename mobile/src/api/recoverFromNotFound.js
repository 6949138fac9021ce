/** Resolves to `fallback` when the `request` promise rejects with 'not_found'. */
export function recoverFromNotFound(request, fallback) {
  return request.catch((error) => {
    if (error.code !== 'not_found') throw error;
    return fallback;
  });
}
