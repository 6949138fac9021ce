import { createFileError, parseOsmFeatures, parseRoomTable } from '@botam/domain/roomImport/index.js';
import { parseCsvRows } from './csvRows.js';

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError('not_utf8');
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createFileError('not_geojson');
  }
}

/** Returns `{ source, rows, ignoredColumns }` for the bytes of a CSV file or an OpenStreetMap GeoJSON export. */
export function parseImportFile(bytes) {
  const text = decodeUtf8(bytes).normalize();
  if (text.trimStart().startsWith('{')) {
    return { source: 'osm', rows: parseOsmFeatures(parseJson(text)), ignoredColumns: [] };
  }
  return { source: 'csv', ...parseRoomTable(parseCsvRows(text)) };
}
