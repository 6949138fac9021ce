import { countKnownColumns, HEADER_SEARCH_ROW_COUNT, parseHeader } from './columns.js';
import { assertRowCount, createFileError } from './importFile.js';
import { createIssue } from './importRow.js';
import { parseTableRecord } from './tableRecord.js';

const MAX_CELL_LENGTH = 1000;
// People type a dash for "nothing here".
const EMPTY_CELL = /^[-–—]?$/;
// What a spreadsheet saves for a failed formula, such as '#ССЫЛКА!' or '#N/A'.
const FORMULA_ERROR = /^#(?:N\/A|Н\/Д|[A-ZА-Я/0]+[!?])$/;
const TOTAL_ROW = /^(?:итого|всего|барлығы|жиыны|total)[\d\s:.,]*$/i;

function findHeaderIndex(rows) {
  const columnCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => countKnownColumns(cells));
  const highestCount = Math.max(...columnCounts);
  if (highestCount === 0) throw createFileError('header_missing');
  return columnCounts.indexOf(highestCount);
}

function buildRecord(columns, cells) {
  const record = {};
  for (const [index, column] of columns.entries()) {
    const text = cells[index]?.trim() ?? '';
    if (column && !EMPTY_CELL.test(text)) record[column] = text.slice(0, MAX_CELL_LENGTH);
  }
  return record;
}

/** Returns the error that makes a whole row unreliable, or undefined. */
function findRowError(columns, cells) {
  // An unquoted delimiter, such as a decimal comma in a comma-separated file, shifts the cells after it.
  if (cells.slice(columns.length).some((cell) => cell.trim())) return createIssue('row', 'extra_cells');

  const hasLongCell = columns.some((column, index) => column && cells[index]?.trim().length > MAX_CELL_LENGTH);
  if (hasLongCell) return createIssue('row', 'cell_too_long');

  const errorCell = cells.find((cell, index) => columns[index] && FORMULA_ERROR.test(cell));
  return errorCell ? createIssue('row', 'formula_error', errorCell) : undefined;
}

function parseRow(columns, { rowNumber, cells }) {
  const row = parseTableRecord(buildRecord(columns, cells));
  const error = findRowError(columns, cells);
  return error ? { rowNumber, name: row.name, errors: [error], warnings: [] } : { rowNumber, ...row };
}

/** Takes the non-empty rows of a table as `{ rowNumber, cells }`. Returns `{ rows, ignoredColumns }`. */
export function parseRoomTable(tableRows) {
  if (tableRows.length === 0) throw createFileError('file_empty');

  const headerIndex = findHeaderIndex(tableRows);
  const headerCells = tableRows[headerIndex].cells;
  const { columns, ignoredColumns } = parseHeader(headerCells);

  // A table that was pasted together from several repeats its header.
  const isHeader = ({ cells }) => cells.every((cell, index) => cell === headerCells[index]);
  const isTotal = ({ cells }) => TOTAL_ROW.test(cells.join(' ').trim());
  const dataRows = tableRows.slice(headerIndex + 1).filter((row) => !isHeader(row) && !isTotal(row));
  assertRowCount(dataRows.length);

  return { rows: dataRows.map((row) => parseRow(columns, row)), ignoredColumns };
}
