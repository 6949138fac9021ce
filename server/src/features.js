import { auth } from './auth/index.js';
import { club } from './club/index.js';
import { editorsConsole } from './console/index.js';
import { content } from './content/index.js';
import { health } from './health/index.js';
import { moderation } from './moderation/index.js';
import { notices } from './notices/index.js';
import { profile } from './profile/index.js';
import { rooms } from './rooms/index.js';

/**
 * A feature has `routes` (see http/endpoint.js), and may have:
 *
 * - `channels`: for each kind of socket room, `(context, id) => boolean`: whether this user may listen;
 * - `mount(app)`: what it serves outside /api;
 * - `onStageChange(context, stage)`: runs in the write that changed her pregnancy or babies;
 * - `onAccountDelete(context)`: runs in the deleting transaction, while her rows still exist;
 * - `cleanUp(context)`: runs hourly, on one instance.
 */
export const FEATURES = [health, auth, profile, content, rooms, club, moderation, notices, editorsConsole];
