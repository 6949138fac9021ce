import BabyContentPage from '../../components/guide/BabyContentPage.js';
import EmptySection from '../../components/guide/EmptySection.js';
import NameFilters from '../../components/guide/NameFilters.js';
import NameRow from '../../components/guide/NameRow.js';
import PinnedSearchBar from '../../components/guide/PinnedSearchBar.js';
import ResultCount from '../../components/guide/ResultCount.js';
import RowList from '../../components/guide/RowList.js';
import Note from '../../components/Note.js';
import Placeholder from '../../components/Placeholder.js';
import Segments from '../../components/Segments.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNames } from '../../hooks/useNames.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';

export default function NamesScreen({ navigation }) {
  const { t } = useLocale();
  const { names, origins, totalCount, favouriteCount, filters, updateFilters, resetFilters } = useNames();
  const listRef = useScrollReset(filters.query);

  const header = (
    <>
      <Note
        icon="book-open-variant"
        tone="rose"
        text={t('names.guides')}
        onPress={() => navigation.navigate('NameGuides')}
      />
      <Segments
        label={t('guide.sections.names')}
        options={[
          { value: false, label: t('names.all') },
          { value: true, label: t('names.favourites') },
        ]}
        value={filters.favouritesOnly}
        onChange={(favouritesOnly) => updateFilters({ favouritesOnly })}
      />
      <NameFilters filters={filters} origins={origins} onChange={updateFilters} />
      <ResultCount text={t('names.count', { count: names.length })} />
    </>
  );

  function renderEmptyState() {
    if (totalCount === 0) return <EmptySection kind="names" />;
    const action = { label: t('names.showAll'), onPress: resetFilters };
    if (filters.favouritesOnly && favouriteCount === 0) {
      return <Placeholder icon="heart-outline" tone="rose" text={t('names.noFavourites')} action={action} />;
    }
    return <Placeholder icon="magnify" text={t('names.noMatches')} action={action} />;
  }

  return (
    <BabyContentPage title={t('guide.sections.names')} scroll={false}>
      <PinnedSearchBar label={t('names.search')} value={filters.query} onChange={(query) => updateFilters({ query })} />
      <RowList
        ref={listRef}
        data={names}
        renderRow={(item) => <NameRow item={item} />}
        header={totalCount > 0 ? header : null}
        empty={renderEmptyState()}
      />
    </BabyContentPage>
  );
}
