const RETRY_REFUSED_MS = 5000;

/**
 * One account's socket. It is open while the app is in front and there is something to hear: always for a signed-in
 * mother, and for a guest while a screen listens to a channel. Socket.IO reconnects it with backoff.
 */
export function createRealtime({ apiUrl, connectSocket }, { getToken, onSignedOut }) {
  let offeredToken;
  const socket = connectSocket(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnectionDelayMax: 30_000,
    auth: (send) => send({ token: (offeredToken = getToken()) }),
  });
  const listeners = new Map();
  let awake = false;
  let retry;

  function openOrClose() {
    clearTimeout(retry);
    if (!awake || (!getToken() && listeners.size === 0)) socket.disconnect();
    else if (!socket.active) socket.connect();
  }

  // What happened before the server let us in is not replayed, so each listener is told when to catch up.
  const join = (channel) => socket.emit('join', channel, () => listeners.get(channel)?.forEach((catchUp) => catchUp()));

  socket.on('connect', () => [...listeners.keys()].forEach(join));
  // Socket.IO leaves these two cases to us: the server has turned the socket away, or has sent it off.
  socket.on('connect_error', ({ message }) => {
    if (message === 'signed_out') onSignedOut(offeredToken);
    if (!socket.active) retry = setTimeout(openOrClose, RETRY_REFUSED_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retry = setTimeout(openOrClose, 1000);
  });

  return {
    /** Gives a function that stops it. */
    on(event, handler) {
      socket.on(event, handler);
      return () => socket.off(event, handler);
    },

    /** Listens to a channel, and calls `catchUp` each time that it has been joined. Gives a function that leaves. */
    listen(channel, catchUp) {
      const isNew = !listeners.has(channel);
      listeners.set(channel, [...(listeners.get(channel) ?? []), catchUp]);
      if (isNew && socket.connected) join(channel);
      openOrClose();

      return () => {
        const others = listeners.get(channel);
        others.splice(others.indexOf(catchUp), 1);
        if (others.length > 0) return;
        listeners.delete(channel);
        if (socket.connected) socket.emit('leave', channel);
      };
    },

    /** Connects afresh: a socket can look open and be dead after the phone has slept or changed networks. */
    wake() {
      awake = true;
      socket.disconnect();
      openOrClose();
    },

    sleep() {
      awake = false;
      openOrClose();
    },
  };
}
