export const SESSION_KEY = 'botam.console.session';

/** Returns `{ token, id, email }`, or null when signed out. */
export const getSession = () => JSON.parse(localStorage.getItem(SESSION_KEY));

export const saveSession = (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session));

export const clearSession = () => localStorage.removeItem(SESSION_KEY);
