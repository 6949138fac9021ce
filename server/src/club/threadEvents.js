import { userChannel } from '../realtime/createRealtime.js';

/** After the commit, emits `event` to the sockets in the thread's channel, except those of `excludedUserIds`. */
export function emitToThread({ realtime, afterCommit }, questionId, event, payload, excludedUserIds = []) {
  afterCommit(() =>
    realtime.io
      .to(`thread:${questionId}`)
      .except(excludedUserIds.map(userChannel))
      .emit(event, { questionId, ...payload }),
  );
}

/** Tells open threads to refetch, so that each viewer's visibility rules apply to the change. */
export const emitThreadChanged = (context, questionId) => emitToThread(context, questionId, 'thread:changed', {});
