import { auth } from './auth/index.js';
import { club } from './club/index.js';
import { editorsConsole } from './console/index.js';
import { content } from './content/index.js';
import { health } from './health/index.js';
import { moderation } from './moderation/index.js';
import { notices } from './notices/index.js';
import { profile } from './profile/index.js';
import { roomAdmin } from './roomAdmin/index.js';
import { rooms } from './rooms/index.js';

/**
 * A feature has `routes` (see http/endpoint.js), and may have:
 *
 * - `channels`: for each kind of socket room, `(context, id) => boolean`: whether this user may listen;
 * - `mount(app)`: what it serves outside /api;
 * - `onStageChange(context, stage)`: runs in the write that changed her pregnancy or babies;
 * - `onAccountDelete(context)`: runs in the deleting transaction, while her rows still exist;
 * - `cleanUp(context)`: runs hourly, on one instance;
 * - `reportTargets`: for each reportable type ('question', 'answer', 'review', 'photo', 'room'), the functions below.
 *   Reports never hide a room, so 'room' has only `resolveId(context, id)`: the id after any merge, or undefined.
 *   - `isVisible(context, id)`: whether `context.user` can see the target. A report on any other target gets 404;
 *   - `describe(context, ids)`: one row per existing target, hidden ones included, for moderators only:
 *     `{ id, authorId, hidden, createdAt, anonymous?, title?, text?, stars?, parentId?, parentTitle? }`. `authorId` is
 *     the real author, or null for a deleted account. The parent is an answer's question, or a review's or photo's room;
 *   - `setHidden(context, id, hidden)`: runs in a write, only when the value changes. It updates counts and ratings,
 *     deletes the notices that the target caused, and emits socket events. The caller notifies the author;
 *   - `readImage(context, id)`, for 'photo' only: the JPEG as a Buffer even when hidden, or undefined;
 *   - `onReportsExpired(context, id)`, optionally: runs in the clean-up's transaction. A hidden target can no longer be
 *     restored.
 *   Deleting a target needs no call: reports on a post that `describe` omits leave the queue and are deleted hourly.
 */
export const FEATURES = [health, auth, profile, content, rooms, club, moderation, notices, editorsConsole, roomAdmin];
