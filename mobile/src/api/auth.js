export const fetchSignInMethods = async (http) => (await http.get('/auth/methods')).methods;

export const postCodeRequest = (http, body) => http.post('/auth/code', body);

export const postSession = (http, body) => http.post('/auth/session', body);

export const deleteSession = (http, token) =>
  http.delete('/auth/session', null, { headers: { Authorization: `Bearer ${token}` } });
