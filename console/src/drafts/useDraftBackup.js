import { useEffect, useState } from 'react';
import { createDraftBackup } from './localDrafts.js';

/** Returns an active `createDraftBackup(route)`. `route` must not change while the component is mounted. */
export function useDraftBackup(route) {
  const [backup] = useState(() => createDraftBackup(route));
  useEffect(() => backup.activate(), [backup]);
  return backup;
}
