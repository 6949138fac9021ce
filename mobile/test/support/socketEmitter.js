import { EventEmitter } from 'node:events';

function createSocket(hub) {
  const events = new EventEmitter();

  const socket = {
    active: false,
    connected: false,
    channels: new Set(),
    on: (event, handler) => events.on(event, handler),
    off: (event, handler) => events.off(event, handler),
    receive: (event, payload) => events.emit(event, payload),

    connect() {
      socket.active = true;
      queueMicrotask(() => {
        if (!socket.active || socket.connected || !hub.isOnline) return;
        socket.connected = true;
        events.emit('connect');
      });
    },

    drop(reason) {
      const wasConnected = socket.connected;
      socket.connected = false;
      socket.channels.clear();
      if (wasConnected) events.emit('disconnect', reason);
    },

    disconnect() {
      socket.active = false;
      socket.drop('io client disconnect');
    },

    emit(event, channel, acknowledge) {
      if (event === 'join') socket.channels.add(channel);
      else socket.channels.delete(channel);
      queueMicrotask(() => acknowledge?.(true));
    },
  };
  return socket;
}

/** An in-process replacement for Socket.IO with the same event names. */
export function createSocketEmitter() {
  const sockets = [];

  const hub = {
    isOnline: true,

    connectSocket() {
      const socket = createSocket(hub);
      sockets.push(socket);
      return socket;
    },

    /** Delivers to the sockets that joined `channel`. A `user:` channel reaches every connected socket. */
    emit(channel, event, payload) {
      const isSubscribed = (socket) => channel.startsWith('user:') || socket.channels.has(channel);
      for (const socket of sockets) {
        if (socket.connected && isSubscribed(socket)) socket.receive(event, payload);
      }
    },

    setOnline(isOnline) {
      hub.isOnline = isOnline;
      for (const socket of sockets.filter(({ active }) => active)) {
        if (isOnline) socket.connect();
        else socket.drop('transport close');
      }
    },
  };
  return hub;
}
