import {
  countKnownColumns,
  createFileError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_IMPORT_ROWS,
} from '@botam/domain/roomImport/index.js';
import Papa from 'papaparse';

const DELIMITERS = [';', ',', '\t', '|'];
// Excel reads the delimiter from this first line and does not show it, so it has no row number.
const DELIMITER_LINE = /^"?sep=.+\n/i;
// Parsing stops here. The margin is for title rows and repeated headers.
const MAX_PARSED_ROWS = 2 * MAX_IMPORT_ROWS;

/** Picks the delimiter that yields the best header. Papa's own guess is misled by title rows and decimal commas. */
function chooseDelimiter(text) {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT, fastMode: false });
    return Math.max(0, ...data.map(countKnownColumns));
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

/** Returns the non-empty rows as `{ rowNumber, cells }`, numbered as a spreadsheet shows them. */
export function parseCsvRows(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n').replace(DELIMITER_LINE, '');
  const rows = [];
  let rowNumber = 0;

  function handleRow({ data: cells, errors }) {
    rowNumber += 1;
    // After a misplaced quote the following rows are read into one cell, so the rest of the file cannot be trusted.
    if (errors.length > 0) throw createFileError('quote_misplaced', { rowNumber });
    if (cells.some((cell) => cell.trim())) rows.push({ rowNumber, cells });
    if (rows.length > MAX_PARSED_ROWS) throw createFileError('too_many_rows');
  }

  Papa.parse(text, { delimiter: chooseDelimiter(text), newline: '\n', fastMode: false, step: handleRow });
  return rows;
}
