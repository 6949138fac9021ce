export const fetchSnapshot = (http) => http.get('/me');

export const postChanges = (http, { changes }, { ageMs, installId }) =>
  http.post('/me/changes', { changes, ageMs, installId });

export const deleteMe = (http, { erasePosts }) => http.delete('/me', { erasePosts });
