import { filterNames, NAME_ORIGINS, prepareNames } from '@botam/domain';
import { useMemo, useState } from 'react';
import { useGuideItems } from './useGuide.js';
import { useLocale } from './useLocale.js';
import { useRecords } from './useRecords.js';

const DEFAULT_FILTERS = { query: '', sex: null, origin: null, favouritesOnly: false };

/** Returns the `names` that pass `filters` in alphabetical order, and the `origins` that the library contains. */
export function useNames() {
  const { language } = useLocale();
  const allNames = useGuideItems('names');
  const favourites = useRecords('favouriteNames');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);

  const sortedNames = useMemo(() => prepareNames(allNames, language), [allNames, language]);
  const favouriteNames = sortedNames.filter(({ id }) => id in favourites);

  return {
    names: filterNames(filters.favouritesOnly ? favouriteNames : sortedNames, filters),
    origins: NAME_ORIGINS.filter((origin) => allNames.some((name) => name.origin === origin)),
    totalCount: allNames.length,
    favouriteCount: favouriteNames.length,
    filters,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    resetFilters: () => setFilters(DEFAULT_FILTERS),
  };
}
