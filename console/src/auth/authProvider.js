import { api, ApiError } from '../api/client.js';
import { clearSession, getSession, saveSession } from './session.js';

/** A failure is ignored: the token has expired already, or the browser is offline and is about to forget it. */
const revokeToken = (token) =>
  api.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } }).catch(() => {});

export const authProvider = {
  async login(credentials) {
    const { token, me } = await api.post('/auth/session', credentials);
    const { id, email, role, banned } = me.profile;
    if (role !== 'editor' || banned) {
      await revokeToken(token);
      throw new ApiError({ code: 'forbidden' }, 403);
    }
    saveSession({ token, id, email });
  },

  async logout() {
    const session = getSession();
    clearSession();
    if (session) await revokeToken(session.token);
  },

  async checkAuth() {
    // `message: false` suppresses react-admin's notification.
    if (!getSession()) throw Object.assign(new Error(), { message: false });
  },

  async checkError(error) {
    if (error.code === 'signed_out' || error.code === 'forbidden') throw error;
  },
};
