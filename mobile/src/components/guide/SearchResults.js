import { useLocale } from '../../hooks/useLocale.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import LibraryState from '../LibraryState.js';
import Placeholder from '../Placeholder.js';
import Spinner from '../Spinner.js';
import ResultCount from './ResultCount.js';
import RowList from './RowList.js';
import SearchResultRow from './SearchResultRow.js';

/** `results` is null while the search index is being built. */
export default function SearchResults({ query, results }) {
  const { t } = useLocale();
  const listRef = useScrollReset(query);
  if (results === null) return <Spinner />;

  return (
    <RowList
      ref={listRef}
      data={results}
      renderRow={(result) => <SearchResultRow result={result} />}
      header={<ResultCount text={t('guide.resultCount', { number: results.length })} />}
      empty={
        <LibraryState kind="articles">
          <Placeholder icon="magnify" title={t('guide.noResultsTitle')} text={t('guide.noResultsText')} />
        </LibraryState>
      }
    />
  );
}
