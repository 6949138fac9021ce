import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBackToClear } from '../../hooks/useBackToClear.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useQuestionFeed } from '../../hooks/useQuestions.js';
import { useProfile } from '../../hooks/useRecords.js';
import BanNote from '../moderation/BanNote.js';
import Placeholder from '../Placeholder.js';
import SearchBar from '../SearchBar.js';
import SyncNote from '../SyncNote.js';
import FeedFilters from './FeedFilters.js';
import PostList from './PostList.js';
import QuestionCard from './QuestionCard.js';

const SEARCH_DELAY_MS = 300;
const NO_FILTERS = { topic: null, unanswered: false };

/** The questions of one club, or without `clubId` those addressed to everyone or to any of the user's clubs. */
export default function QuestionFeed({ clubId = null }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { banned } = useProfile();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const feed = useQuestionFeed({ ...filters, clubId, search });
  useBackToClear(searchText, setSearchText);

  function handleReset() {
    setFilters(NO_FILTERS);
    setSearchText('');
  }

  const askAction = { icon: 'pencil', label: t('club.ask.open'), onPress: () => navigate('Ask', { clubId }) };
  const isFiltered = Boolean(search || filters.topic || filters.unanswered);

  return (
    <PostList
      {...feed}
      renderPost={(question, now) => <QuestionCard question={question} now={now} />}
      action={banned ? undefined : askAction}
      header={
        <>
          <BanNote />
          {feed.query.data && <SyncNote />}
          <SearchBar label={t('club.feed.search')} value={searchText} onChange={setSearchText} />
          <FeedFilters value={filters} onChange={setFilters} />
        </>
      }
      empty={
        isFiltered ? (
          <Placeholder
            icon="magnify"
            title={t('club.feed.noMatchTitle')}
            text={t('club.feed.noMatchText')}
            action={{ kind: 'tonal', label: t('club.feed.reset'), onPress: handleReset }}
          />
        ) : (
          <Placeholder icon="forum" tone="rose" title={t('club.feed.emptyTitle')} text={t('club.feed.emptyText')} />
        )
      }
    />
  );
}
