export const fetchNotices = async (http) => (await http.get('/notices')).items;

export const postNoticesRead = (http, { ids }) => http.post('/notices/read', { ids });

export const putPushToken = (http, token, platform) => http.put(`/push-tokens/${token}`, { platform });

export const fetchUndeliveredNotices = async (http, token) => (await http.get(`/push-tokens/${token}/notices`)).items;

export const postDeliveries = (http, token, ids) => http.post(`/push-tokens/${token}/deliveries`, { ids });
