import { api } from './client.js';

/** Maps a react-admin list to `/api/console/<resource>`. Other requests use `useApiQuery` and `useApiMutation`. */
export const dataProvider = {
  /** Sends `?page=&perPage=&sort=&order=ASC|DESC` and each filter as a parameter. Expects `{ items, total }`. */
  async getList(resource, { pagination, sort, filter }) {
    const params = { ...pagination, sort: sort?.field, order: sort?.order, ...filter };
    const { items, total } = await api.get(`/console/${resource}`, { params });
    return { data: items, total };
  },
};
