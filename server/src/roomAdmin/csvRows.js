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
// Parsing stops here. The margin is for title rows, empty rows and repeated headers.
const MAX_PARSED_ROWS = 4 * MAX_IMPORT_ROWS;
// The width of an Excel sheet.
const MAX_COLUMNS = 16_384;
const HEADER_SAMPLE_LENGTH = 20_000;
const CELL_CONTENT = /[^\s;,|"]/;

// Papa's fast mode would split the whole text into lines, even with `preview`.
const parseFirstRows = (text, delimiter, rowCount) =>
  Papa.parse(text, { delimiter, newline: '\n', preview: rowCount, fastMode: false });

/** Picks the delimiter that yields the best header. Papa's own guess is misled by title rows and decimal commas. */
function chooseDelimiter(text) {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const { data } = parseFirstRows(text.slice(0, HEADER_SAMPLE_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...data.map(countKnownColumns));
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

/** Returns the non-empty rows as `{ rowNumber, cells }`, numbered as a spreadsheet shows them. */
export function parseCsvRows(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n').replace(DELIMITER_LINE, '');
  const { data, errors, meta } = parseFirstRows(text, chooseDelimiter(text), MAX_PARSED_ROWS);

  // After a misplaced quote the following rows are read into one cell, so the rest of the file cannot be trusted.
  if (errors.length > 0) throw createFileError('quote_misplaced', { rowNumber: errors[0].row + 1 });
  // Excel also saves rows that are formatted but empty, up to a million of them.
  if (meta.truncated && CELL_CONTENT.test(text.slice(meta.cursor))) throw createFileError('too_many_rows');

  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.slice(0, MAX_COLUMNS) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim()));
}
