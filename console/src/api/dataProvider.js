import { api } from './client.js';

/** Maps a react-admin resource to `/api/console/<resource>`. Other calls use `api` inside `useMutation`. */
export const dataProvider = {
  /** Sends `?page=&perPage=&sort=&order=ASC|DESC` and each filter as a parameter. Expects `{ items, total }`. */
  async getList(resource, { pagination, sort, filter }) {
    const params = { ...pagination, sort: sort?.field, order: sort?.order, ...filter };
    const { items, total } = await api.get(`/console/${resource}`, { params });
    return { data: items, total };
  },

  async getOne(resource, { id }) {
    return { data: await api.get(`/console/${resource}/${encodeURIComponent(id)}`) };
  },

  async create(resource, { data }) {
    return { data: await api.post(`/console/${resource}`, data) };
  },

  async update(resource, { id, data }) {
    return { data: await api.put(`/console/${resource}/${encodeURIComponent(id)}`, data) };
  },
};
