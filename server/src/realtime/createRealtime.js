import { uuid } from '@botam/domain';
import { Server } from 'socket.io';
import { findSession } from '../auth/sessions.js';
import { createFanOut } from './fanOut.js';

const MAX_CHANNELS_PER_SOCKET = 300;
const MAX_JOINS_PER_MINUTE = 1200;

export const userChannel = (userId) => `user:${userId}`;
export const sessionChannel = (tokenHash) => `session:${tokenHash.toString('hex')}`;

/**
 * Socket.IO. A client, signed in or not, emits `join` and `leave` with a channel such as 'room:<id>', and `join` is
 * acknowledged with whether it was allowed. Clients write nothing else here: writes go over HTTP.
 */
export function createRealtime(httpServer, { db, clock, log, features }) {
  const guards = new Map(features.flatMap((feature) => Object.entries(feature.channels ?? {})));
  const fanOut = createFanOut(db.client, log);
  // Without long polling, several instances need no sticky sessions.
  const io = new Server(httpServer, {
    adapter: fanOut.adapter,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      socket.data.user = token ? await findSession(db, String(token), clock.now()) : null;
      next(token && !socket.data.user ? new Error('signed_out') : undefined);
    } catch {
      next(new Error('unavailable'));
    }
  });

  function isWithinLimits({ data, rooms }) {
    const minute = Math.floor(clock.now() / 60_000);
    data.joins = { minute, count: data.joins?.minute === minute ? data.joins.count + 1 : 1 };
    return data.joins.count <= MAX_JOINS_PER_MINUTE && rooms.size < MAX_CHANNELS_PER_SOCKET;
  }

  async function join(socket, channel) {
    const [, kind, id] = (typeof channel === 'string' && /^(\w+):(.+)$/.exec(channel)) || [];
    if (!guards.has(kind) || !uuid.safeParse(id).success || !isWithinLimits(socket)) return false;

    const allowed = await guards.get(kind)({ db, user: socket.data.user, now: clock.now() }, id);
    if (allowed && socket.connected) socket.join(channel);
    return Boolean(allowed);
  }

  io.on('connection', (socket) => {
    const { user } = socket.data;
    if (user) socket.join([userChannel(user.id), sessionChannel(user.tokenHash)]);

    // In turn, so that a quick `leave` cannot overtake the `join` before it.
    let turn = Promise.resolve();
    const inTurn = (step) => (channel, acknowledge) => {
      turn = turn
        .then(() => step(channel))
        .then((result) => typeof acknowledge === 'function' && acknowledge(result))
        // The client reconnects and joins again.
        .catch(() => socket.conn.close());
    };
    socket.on(
      'join',
      inTurn((channel) => join(socket, channel)),
    );
    socket.on(
      'leave',
      inTurn((channel) => guards.has(String(channel).split(':')[0]) && socket.leave(channel)),
    );
  });

  return {
    io,
    emit: (channel, event, payload) => io.to(channel).emit(event, payload),
    disconnect: (channel) => io.in(channel).disconnectSockets(true),
    /** Closes the HTTP server too. */
    close: () => fanOut.settled().then(() => io.close()),
  };
}
