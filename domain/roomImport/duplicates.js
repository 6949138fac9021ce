import { metresBetween } from '../places/distance.js';
import { DUPLICATE_RADIUS_METRES } from '../rooms/schemas.js';

/** What an import does with a row, in display order. It adds 'new' rows, and the 'duplicate' rows that are confirmed. */
export const IMPORT_ROW_STATUSES = ['new', 'duplicate', 'invalid', 'imported', 'skipped'];

// Over 30 m in both directions anywhere in Kazakhstan, so a duplicate is in the same cell or an adjacent one.
const CELL_DEGREES = 0.0005;
const CELLS_PER_ROW = 360 / CELL_DEGREES;
const CELL_OFFSETS = [0, -1, 1].flatMap((row) => [0, -1, 1].map((column) => row * CELLS_PER_ROW + column));

const getCellIndex = ({ lat, lng }) => Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

function createRowGrid() {
  const cells = new Map();
  return {
    add(row) {
      const index = getCellIndex(row.room);
      if (!cells.has(index)) cells.set(index, []);
      cells.get(index).push(row);
    },

    findDuplicate(position) {
      for (const offset of CELL_OFFSETS) {
        for (const { rowNumber, name, room } of cells.get(getCellIndex(position) + offset) ?? []) {
          const distanceMetres = metresBetween(position, room);
          if (distanceMetres <= DUPLICATE_RADIUS_METRES) return { rowNumber, name, distanceMetres };
        }
      }
      return undefined;
    },
  };
}

/**
 * Adds a `status` to each import row, and to a duplicate also `duplicateOf`: a stored room or an earlier row.
 * `importedKeys` is the Set of keys from earlier imports. `nearbyRooms` maps a key to a stored room within 25 m.
 */
export function classifyImportRows(rows, { importedKeys, nearbyRooms }) {
  const seenKeys = new Set();
  // Holds rows that will not be added too, so that a row's status does not change when the file is imported again.
  const earlierRows = createRowGrid();

  function classifyRow({ key, room, skipReason }) {
    if (!room) return { status: skipReason ? 'skipped' : 'invalid' };
    if (seenKeys.has(key)) return { status: 'skipped', skipReason: 'repeated_row' };
    if (importedKeys.has(key)) return { status: 'imported' };

    const duplicateOf = nearbyRooms.get(key) ?? earlierRows.findDuplicate(room);
    return duplicateOf ? { status: 'duplicate', duplicateOf } : { status: 'new' };
  }

  const classifiedRows = [];
  for (const row of rows) {
    classifiedRows.push({ ...row, ...classifyRow(row) });
    if (row.room) {
      seenKeys.add(row.key);
      earlierRows.add(row);
    }
  }
  return classifiedRows;
}
