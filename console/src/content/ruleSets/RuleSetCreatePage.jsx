import { findLatestRuleSet, startRuleSet } from '@botam/domain';
import { useLocation } from 'react-router-dom';
import { useApiQuery } from '../../api/useApiQuery.js';
import { createItem } from '../editor/createItem.js';
import Editor from '../editor/Editor.jsx';
import EditorFallback from '../editor/EditorFallback.jsx';

function buildInitialData(items, searchParams) {
  const published = items.filter(({ status }) => status === 'published').map(({ data }) => data);
  const source = items.find(({ id }) => id === searchParams.get('from'))?.data ?? findLatestRuleSet(published);
  const year = Number(searchParams.get('year')) || (source && source.year + 1);
  if (!year) return {};

  const existingVersions = items.map(({ data }) => data.version);
  return startRuleSet(source, year, existingVersions);
}

/**
 * Starts a rule set as a copy. The search parameter `from` is the id of the source, by default the latest published
 * set, and `year` is the new set's year, by default the year after the source's.
 */
export default function RuleSetCreatePage() {
  const { pathname, search } = useLocation();
  const route = pathname + search;
  // The form is filled once, so it must not start from a cached list.
  const query = useApiQuery('/console/rule-sets', { gcTime: 0 });
  if (!query.data) return <EditorFallback query={query} />;

  const data = buildInitialData(query.data.items, new URLSearchParams(search));
  return <Editor key={route} route={route} item={createItem(data)} />;
}
