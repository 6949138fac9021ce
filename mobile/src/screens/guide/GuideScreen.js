import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import GuideHome from '../../components/guide/GuideHome.js';
import PinnedSearchBar from '../../components/guide/PinnedSearchBar.js';
import SearchResults from '../../components/guide/SearchResults.js';
import Screen from '../../components/Screen.js';
import { useBackToClear } from '../../hooks/useBackToClear.js';
import { usePurgeDeletedEntries } from '../../hooks/useChecklists.js';
import { useGuideSearch } from '../../hooks/useGuideSearch.js';
import { useStage } from '../../hooks/useStage.js';

export default function GuideScreen() {
  const { t } = useTranslation();
  const stage = useStage();
  const isScreenFocused = useIsFocused();
  const [text, setText] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const query = useDeferredValue(text.trim());
  const results = useGuideSearch(query, isScreenFocused && (isFieldFocused || query !== ''));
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
      {query === '' ? <GuideHome /> : <SearchResults query={query} results={results} />}
    </Screen>
  );
}
