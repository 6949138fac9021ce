import { COLLECTIONS } from '@botam/domain';
import { postChanges } from '../../api/me.js';

/** A post follows this subject, since the server wants her name and her consent to the rules first. */
export const PROFILE_SUBJECT = 'profile';

function subjectsOf({ collection, id, fields }) {
  if (collection === 'profile') return [PROFILE_SUBJECT];
  const { parent } = COLLECTIONS[collection];
  const parentId = parent && fields?.[parent.field];
  return [`${collection}:${id}`, ...(parentId ? [`${parent.collection}:${parentId}`] : [])];
}

export const RECORD_WRITES = {
  changes: {
    isPrivate: true,
    // Once sent it stays on top of the snapshot, until the records store holds one that includes it.
    awaitsSnapshot: true,
    subjects: ({ changes }) => changes.flatMap(subjectsOf),
    send: postChanges,
    settle: (payload, account) => account.records.pull(),
    preview: ({ changes }) => changes.flatMap(({ fields }) => fields?.title ?? fields?.text ?? []).join(', '),
  },
};
