import { classifyImportRows, createFileError, MAX_IMPORT_BYTES } from '@botam/domain/roomImport/index.js';
import * as z from 'zod';
import { perHour } from '../http/rateLimit.js';
import { runInTransaction } from '../http/transaction.js';
import { createFileReceiver } from '../http/upload.js';
import { createWorkerRunner } from '../workers/pool.js';
import { findImportedKeys, findNearbyRooms, insertImportedRooms, lockImports } from './importQueries.js';

const receiveFile = createFileReceiver({
  fieldName: 'file',
  maxBytes: MAX_IMPORT_BYTES,
  maxTextFields: 1,
  createSizeError: () => createFileError('file_too_large'),
});

const parseInWorker = createWorkerRunner(new URL('./parseWorker.js', import.meta.url), { maxThreads: 1 });

const rowNumberList = z
  .string()
  .regex(/^[\d,]*$/)
  .default('')
  .transform((text) => new Set(text.split(',').map(Number)));

async function classifyRows(db, { source, rows }) {
  const validRows = rows.filter(({ room }) => room);
  return classifyImportRows(rows, {
    importedKeys: await findImportedKeys(db, source, validRows),
    nearbyRooms: await findNearbyRooms(db, validRows),
  });
}

const uploadRoute = {
  method: 'post',
  access: 'editor',
  receive: receiveFile,
  limit: perHour('room-imports', 120),
  // A refused file must count toward the limit, and parsing must not hold a database connection.
  transaction: false,
};

export const importRoutes = [
  {
    ...uploadRoute,
    path: '/console/room-imports/preview',
    async handle({ db, request }) {
      const file = await parseInWorker(request.file.buffer);
      const rows = await classifyRows(db, file);
      return { ...file, rows: rows.map(({ key, ...row }) => row) };
    },
  },
  {
    ...uploadRoute,
    path: '/console/room-imports',
    body: z.object({ confirmedRows: rowNumberList }),
    async handle(context) {
      const { request, body, now } = context;
      const file = await parseInWorker(request.file.buffer);
      const isSelected = ({ status, rowNumber }) =>
        status === 'new' || (status === 'duplicate' && body.confirmedRows.has(rowNumber));

      return runInTransaction(context, async ({ db }) => {
        await lockImports(db);
        const rows = (await classifyRows(db, file)).filter(isSelected);
        return { addedCount: await insertImportedRooms(db, { source: file.source, rows, now }) };
      });
    },
  },
];
