import { useNotify } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';

/** A mutation that posts its variables to `/console/rooms/<roomId>/<action>` and announces the result. */
export function useRoomAction(roomId, action, onSuccess) {
  const notify = useNotify();

  function handleSuccess() {
    notify(`rooms.${action}.done`, { type: 'success' });
    onSuccess?.();
  }

  return useApiMutation((body) => api.post(`/console/rooms/${roomId}/${action}`, body), { onSuccess: handleSuccess });
}
