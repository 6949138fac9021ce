import { districtLabel, filterRooms } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Steppe from '../art/Steppe.js';
import List from '../List.js';
import Placeholder from '../Placeholder.js';
import QueryState from '../QueryState.js';
import Spinner from '../Spinner.js';
import SyncNote from '../SyncNote.js';
import DistrictBar from './DistrictBar.js';
import OsmCredit from './OsmCredit.js';
import RoomCard from './RoomCard.js';

/** Returns `rooms` grouped under `{ id, isHeading }` rows, in the order in which their districts first appear. */
function addDistrictHeadings(rooms) {
  const districtIds = [...new Set(rooms.map(({ districtId }) => districtId))];
  return districtIds.flatMap((id) => [{ id, isHeading: true }, ...rooms.filter(({ districtId }) => districtId === id)]);
}

const getRowType = ({ isHeading }) => (isHeading ? 'heading' : 'room');

/** `nearby` is the result of `useNearbyRooms`. */
export default function RoomList({ nearby, filters, addAction, onClearFilters, onOpenRoom }) {
  const { t, language } = useLocale();
  const { query, now, position, locationErrorCode, districtId } = nearby;
  const rooms = filterRooms(nearby.rooms, filters, now);

  function renderRow({ item }) {
    if (!item.isHeading) return <RoomCard room={item} now={now} onPress={() => onOpenRoom(item.id)} />;
    return (
      <AppText variant="label" tone="muted" level={2}>
        {districtLabel(item.id, language)}
      </AppText>
    );
  }

  function renderEmptyState() {
    if (nearby.isLoadingMatches) return <Spinner />;
    if (nearby.rooms.length > 0) {
      const action = { kind: 'tonal', label: t('nearby.clearFilters'), onPress: onClearFilters };
      return <Placeholder icon="filter-remove-outline" title={t('nearby.noMatches')} action={action} />;
    }
    if (locationErrorCode && !districtId) return null;
    return (
      <QueryState query={query}>
        <Placeholder art={Steppe} title={t('nearby.emptyTitle')} text={t('nearby.emptyText')} />
      </QueryState>
    );
  }

  return (
    <List
      data={query.data?.isByDistrict && !position ? addDistrictHeadings(rooms) : rooms}
      renderItem={renderRow}
      getItemType={getRowType}
      onRefresh={nearby.refresh}
      header={
        <>
          {query.data && <SyncNote />}
          {locationErrorCode && (
            <DistrictBar
              locationErrorCode={locationErrorCode}
              districtId={districtId}
              onSelect={nearby.selectDistrict}
              onRetry={nearby.refresh}
            />
          )}
        </>
      }
      empty={renderEmptyState()}
      ListFooterComponent={<OsmCredit rooms={rooms} />}
      action={addAction}
    />
  );
}
