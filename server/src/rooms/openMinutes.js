import { listWeekSpans } from '@botam/domain';

/** Returns the value of the column `open_minutes` for `hours`, as an int4multirange literal. */
export function formatOpenMinutes(hours) {
  const ranges = listWeekSpans(hours).map(({ start, end }) => `[${start},${end})`);
  return `{${ranges.join(',')}}`;
}
