import { Refusal } from '@botam/domain';

export const QUESTION_ID = '3f2b8c1e-5a47-4d09-9c63-7e1f0a2b4c5d';

/** Serves notices and push tokens on the device's fixture server. Returns `addNotice(fields)`, which also emits. */
export function addNoticeRoutes({ server, sockets, clock }) {
  const notices = [];
  const registeredTokens = new Set();
  const deliveredIds = new Set();

  server.addRoute('GET /notices', () => ({ items: notices }));
  server.addRoute('POST /notices/read', ({ body }) => {
    for (const notice of notices.filter(({ id }) => body.ids.includes(id))) notice.isRead = true;
    return { revision: 0 };
  });
  server.addRoute('PUT /push-tokens/:token', ({ params }) => {
    registeredTokens.add(params.token);
  });
  server.addRoute('GET /push-tokens/:token/notices', ({ params }) => {
    if (!registeredTokens.has(params.token)) throw new Refusal('not_found');
    return { items: notices.filter(({ id, isRead }) => !isRead && !deliveredIds.has(id)) };
  });
  server.addRoute('POST /push-tokens/:token/deliveries', ({ body }) => {
    for (const id of body.ids) deliveredIds.add(id);
  });

  return function addNotice(fields) {
    notices.unshift({
      id: notices.length + 1,
      kind: 'answer',
      targetId: QUESTION_ID,
      targetTitle: 'Как вы укладываете днём?',
      sourceType: null,
      isRead: false,
      createdAt: clock.now(),
      ...fields,
    });
    sockets.emit('user:', 'notices:changed', {});
  };
}

export const getShownNotifications = ({ services }) => services.push.tray.getState().showing;
