export const ROOMS_PATH = '/rooms';
export const PENDING_ROOMS_PATH = `/rooms?${new URLSearchParams({ filter: JSON.stringify({ status: 'pending' }) })}`;
export const IMPORT_PATH = '/rooms/import';
export const PROBLEMS_PATH = '/room-problems';

export const getRoomPath = (id) => `/rooms/${id}`;
export const getRoomEditPath = (id) => `/rooms/${id}/edit`;
