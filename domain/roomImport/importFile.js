import { Refusal } from '../errors.js';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;

/** Returns the error for a file that cannot be imported at all. `values` are interpolated into its message. */
export const createFileError = (code, values = {}) => new Refusal('invalid', { fields: { file: code }, values });

export function assertRowCount(rowCount) {
  if (rowCount === 0) throw createFileError('file_empty');
  if (rowCount > MAX_IMPORT_ROWS) throw createFileError('too_many_rows');
}
