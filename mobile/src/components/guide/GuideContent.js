import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useBackToClear } from '../../hooks/useBackToClear.js';
import { useGuideSearch } from '../../hooks/useGuideSearch.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { MIN_QUERY_WORD_LENGTH } from '../../services/search/terms.js';
import GuideHome from './GuideHome.js';
import PinnedSearchBar from './PinnedSearchBar.js';
import SearchResults from './SearchResults.js';

/** The search bar, above its results or the Guide's home. */
export default function GuideContent() {
  const { t } = useLocale();
  const stage = useStage();
  const isScreenFocused = useIsFocused();
  const [text, setText] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const query = useDeferredValue(text.trim());
  const hasQuery = query.length >= MIN_QUERY_WORD_LENGTH;
  const results = useGuideSearch(query, isScreenFocused && (isFieldFocused || hasQuery));
  useBackToClear(text, setText);

  return (
    <>
      <PinnedSearchBar
        label={t(stage.kind === 'ended' ? 'common.search' : 'guide.search')}
        value={text}
        onChange={setText}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
      />
      {hasQuery ? <SearchResults query={query} results={results} /> : <GuideHome />}
    </>
  );
}
