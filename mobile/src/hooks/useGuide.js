import { filterVisibleItems, listArticles } from '@botam/domain';
import { useMemo } from 'react';
import { GUIDE_GROUPS } from '../constants/guide.js';
import { useLibrary } from './useLibrary.js';
import { useStage } from './useStage.js';

const NEUTRAL_SECTIONS = GUIDE_GROUPS.flatMap(({ sections }) => sections).filter(({ isNeutral }) => isNeutral);
const NEUTRAL_GROUPS = [{ id: 'reference', tone: 'primary', sections: NEUTRAL_SECTIONS }];

/** Returns the tile groups that the user's stage allows. */
export const useGuideGroups = () => (useStage().kind === 'ended' ? NEUTRAL_GROUPS : GUIDE_GROUPS);

/** Returns the published items of `kind` that the user's stage allows. */
export function useGuideItems(kind) {
  const items = useLibrary(kind);
  const stageKind = useStage().kind;
  return useMemo(() => filterVisibleItems(items, stageKind), [items, stageKind]);
}

/** Returns undefined when the item is not synced yet, withdrawn or hidden by the stage. */
export const useGuideItem = (kind, key) => useGuideItems(kind).find((item) => item.key === key);

export const useArticles = (section) => listArticles(useGuideItems('articles'), section, useStage());
