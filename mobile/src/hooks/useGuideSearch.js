import { useEffect, useMemo, useState } from 'react';
import { useCore } from '../context/CoreContext.js';
import { buildSearchDocuments } from '../services/search/documents.js';
import { buildSearchIndex } from '../services/search/searchIndex.js';
import { useChecklists } from './useChecklists.js';
import { useGuideGroups, useGuideItems } from './useGuide.js';
import { useLocale } from './useLocale.js';

/** Returns no documents until search is first enabled, so that opening the Guide does not wait for them. */
function useSearchDocuments(isEnabled) {
  const [wasEnabled, setWasEnabled] = useState(false);
  if (isEnabled && !wasEnabled) setWasEnabled(true);

  const locale = useLocale();
  const groups = useGuideGroups();
  const articles = useGuideItems('articles');
  const recipes = useGuideItems('recipes');
  const names = useGuideItems('names');
  const templates = useGuideItems('checklist-templates');
  const vaccines = useGuideItems('vaccines');
  const checklists = useChecklists();

  return useMemo(() => {
    if (!wasEnabled) return [];
    const sections = groups.flatMap((group) => group.sections.map((section) => ({ ...section, tone: group.tone })));
    return buildSearchDocuments({ sections, articles, recipes, names, templates, vaccines, checklists }, locale);
  }, [wasEnabled, groups, articles, recipes, names, templates, vaccines, checklists, locale]);
}

/** Returns the most recently built index, or null before the first. Indexing runs only while `isEnabled`. */
function useSearchIndex(documents, isEnabled) {
  const { reportFault } = useCore();
  const { language } = useLocale();
  const [latest, setLatest] = useState({ index: null, documents: null });
  const isStale = latest.documents !== documents;

  useEffect(() => {
    if (!isEnabled || !isStale) return undefined;
    const controller = new AbortController();
    buildSearchIndex(documents, language, controller.signal)
      .then((index) => {
        if (index) setLatest({ index, documents });
      })
      .catch(reportFault);
    return () => controller.abort();
  }, [isEnabled, isStale, documents, language, reportFault]);

  return latest.index;
}

/** Returns the documents that match `query`, or null until the first index is built. */
export function useGuideSearch(query, isEnabled) {
  const documents = useSearchDocuments(isEnabled);
  const index = useSearchIndex(documents, isEnabled);
  const documentsById = useMemo(() => new Map(documents.map((document) => [document.id, document])), [documents]);

  return useMemo(() => {
    if (!index) return null;
    // A stale index answers during a rebuild. The lookup drops its withdrawn and hidden items.
    return index.search(query).flatMap((id) => documentsById.get(id) ?? []);
  }, [index, query, documentsById]);
}
