/** Returns a body for `POST /console/room-imports` and its preview. `content` is a string or bytes. */
export function buildImportUpload(content, confirmedRows = []) {
  const form = new FormData();
  form.append('confirmedRows', confirmedRows.join(','));
  form.append('file', new Blob([content]), 'rooms');
  return form;
}

/** Returns a feature as Overpass Turbo exports a node. */
export const buildOsmNode = (nodeId, { lat, lng }, tags) => ({
  type: 'Feature',
  id: `node/${nodeId}`,
  properties: { '@id': `node/${nodeId}`, ...tags },
  geometry: { type: 'Point', coordinates: [lng, lat] },
});

export const buildGeoJson = (features) => JSON.stringify({ type: 'FeatureCollection', features });

/** Returns CSV as Excel saves it in Kazakhstan: with a BOM, semicolons, decimal commas and CRLF. */
export function buildExcelCsv(rows) {
  const formatCell = (cell) => (typeof cell === 'number' ? cell.toFixed(6).replace('.', ',') : cell);
  return `\ufeff${rows.map((cells) => `${cells.map(formatCell).join(';')}\r\n`).join('')}`;
}
