import { classifyImportRows, createFileError, MAX_IMPORT_BYTES } from '@botam/domain/roomImport/index.js';
import multer from 'multer';
import * as z from 'zod';
import { perHour } from '../http/rateLimit.js';
import { findImportedKeys, findNearbyRooms, insertImportedRooms, lockImports } from './importQueries.js';
import { parseInWorker } from './parseInWorker.js';

const parseUpload = multer({ limits: { fileSize: MAX_IMPORT_BYTES, files: 1, fields: 1 } }).single('file');

function receiveFile(request, response, next) {
  parseUpload(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') next(createFileError('file_too_large'));
    else if (error || !request.file) next(createFileError('required'));
    else next();
  });
}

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
    async handle({ db, request, body, now }) {
      const file = await parseInWorker(request.file.buffer);
      const isSelected = ({ status, rowNumber }) =>
        status === 'new' || (status === 'duplicate' && body.confirmedRows.has(rowNumber));

      return db.transaction(async (transaction) => {
        await lockImports(transaction);
        const rows = (await classifyRows(transaction, file)).filter(isSelected);
        return { addedCount: await insertImportedRooms(transaction, { source: file.source, rows, now }) };
      });
    },
  },
];
