export const fetchSnapshot = (http) => http.get('/me');

export const postChanges = (http, { changes }) => http.post('/me/changes', { changes });

export const deleteMe = (http, { erasePosts }) => http.delete('/me', { erasePosts });
