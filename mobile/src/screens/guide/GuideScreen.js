import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import GuideHome from '../../components/guide/GuideHome.js';
import PinnedSearchBar from '../../components/guide/PinnedSearchBar.js';
import SearchResults from '../../components/guide/SearchResults.js';
import Screen from '../../components/Screen.js';
import { useBackToClear } from '../../hooks/useBackToClear.js';
import { usePurgeDeletedEntries } from '../../hooks/useChecklists.js';
import { useGuideSearch } from '../../hooks/useGuideSearch.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStage } from '../../hooks/useStage.js';
import { MIN_QUERY_WORD_LENGTH } from '../../services/search/terms.js';

export default function GuideScreen() {
  const { t } = useLocale();
  const stage = useStage();
  const isScreenFocused = useIsFocused();
  const [text, setText] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const query = useDeferredValue(text.trim());
  const hasQuery = query.length >= MIN_QUERY_WORD_LENGTH;
  const results = useGuideSearch(query, isScreenFocused && (isFieldFocused || hasQuery));
  useBackToClear(text, setText);
  // This screen stays mounted under the checklist screens, so the purge timer outlives them.
  usePurgeDeletedEntries();

  return (
    <Screen home title={t('tabs.guide')} scroll={false}>
      <PinnedSearchBar
        label={t(stage.kind === 'ended' ? 'common.search' : 'guide.search')}
        value={text}
        onChange={setText}
        onFocus={() => setIsFieldFocused(true)}
        onBlur={() => setIsFieldFocused(false)}
      />
      {hasQuery ? <SearchResults query={query} results={results} /> : <GuideHome />}
    </Screen>
  );
}
