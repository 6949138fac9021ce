const getRoomChannel = (roomId) => `room:${roomId}`;

export function emitRoomStatus({ realtime, afterCommit }, roomId, report) {
  afterCommit(() => realtime.emit(getRoomChannel(roomId), 'room:status', { roomId, ...report }));
}

/** After the commit, tells open screens to refetch the room: its fields, reviews or photos changed. */
export function emitRoomChanged({ realtime, afterCommit }, roomId) {
  afterCommit(() => realtime.emit(getRoomChannel(roomId), 'room:changed', { roomId }));
}
