import { MAX_BLOCKS_PER_KIND, Refusal } from '@botam/domain';
import * as z from 'zod';
import { perDay } from '../http/rateLimit.js';
import { idParams } from '../http/validate.js';
import { BLOCK_KINDS, countBlocks, deleteBlock, insertBlock, listBlocks } from './blockQueries.js';

async function setBlock({ db, user, params, body, now }) {
  if (params.id === user.id) throw new Refusal('forbidden');
  if (!body.blocked) {
    await deleteBlock(db, user.id, params);
    return;
  }

  await insertBlock(db, user.id, params, now);
  if ((await countBlocks(db, user.id, params.kind)) > MAX_BLOCKS_PER_KIND) throw new Refusal('too_many_records');
}

export const blockRoutes = [
  {
    method: 'get',
    path: '/me/blocks',
    access: 'account',
    handle: async ({ db, user }) => ({ items: await listBlocks(db, user.id) }),
  },
  {
    method: 'put',
    path: '/me/blocks/:kind/:id',
    access: 'account',
    params: idParams.extend({ kind: z.enum(BLOCK_KINDS) }),
    body: z.strictObject({ blocked: z.boolean() }),
    queued: true,
    limit: perDay('blocks', 200),
    handle: setBlock,
  },
];
