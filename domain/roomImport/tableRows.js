import { countKnownColumns, HEADER_SEARCH_ROW_COUNT, parseHeader } from './columns.js';
import { assertRowCount, createFileError } from './importFile.js';
import { createIssue } from './importRow.js';
import { parseTableRecord } from './tableRecord.js';

// People type a dash for "nothing here".
const EMPTY_CELL = /^[-–—]?$/;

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
    if (column && !EMPTY_CELL.test(text)) record[column] = text;
  }
  return record;
}

function parseRow(columns, { rowNumber, cells }) {
  const row = parseTableRecord(buildRecord(columns, cells));
  // An unquoted delimiter, such as a decimal comma in a comma-separated file, shifts the cells after it.
  const hasExtraCells = cells.slice(columns.length).some((cell) => cell.trim());
  if (hasExtraCells) return { rowNumber, name: row.name, errors: [createIssue('row', 'extra_cells')], warnings: [] };
  return { rowNumber, ...row };
}

/** Takes the non-empty rows of a table as `{ rowNumber, cells }`. Returns `{ rows, ignoredColumns }`. */
export function parseRoomTable(tableRows) {
  if (tableRows.length === 0) throw createFileError('file_empty');

  const headerIndex = findHeaderIndex(tableRows);
  const headerCells = tableRows[headerIndex].cells;
  const { columns, ignoredColumns } = parseHeader(headerCells);

  // A table that was pasted together from several repeats its header.
  const isHeader = ({ cells }) => cells.every((cell, index) => cell === headerCells[index]);
  const dataRows = tableRows.slice(headerIndex + 1).filter((row) => !isHeader(row));
  assertRowCount(dataRows.length);

  return { rows: dataRows.map((row) => parseRow(columns, row)), ignoredColumns };
}
