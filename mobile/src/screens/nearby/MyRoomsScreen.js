import { districtLabel, mergeRoomLists } from '@botam/domain';
import Card from '../../components/Card.js';
import List from '../../components/List.js';
import LiveRooms from '../../components/nearby/LiveRooms.js';
import StatusTag from '../../components/nearby/StatusTag.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import SyncNote from '../../components/SyncNote.js';
import WriteState from '../../components/WriteState.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOutboxEntries } from '../../hooks/useOutbox.js';
import { useOwnRooms } from '../../hooks/useRoomQueries.js';
import { ROOM_LISTS_KEY } from '../../store/roomCache.js';

export default function MyRoomsScreen({ navigation }) {
  const { t, language } = useLocale();
  const { query, rooms } = useOwnRooms();
  const queuedRooms = useOutboxEntries(({ kind }) => kind === 'room')
    .map((entry) => ({ ...entry.payload, id: entry.payload.roomId, entry }))
    .reverse();
  const listedRooms = mergeRoomLists(queuedRooms, rooms);

  function renderRoom({ item: { id, name, address, districtId, status, rejectionReason, entry } }) {
    const details = rejectionReason
      ? t('room.notes.rejected', { reason: rejectionReason })
      : address || districtLabel(districtId, language);
    const link = entry
      ? {}
      : {
          label: `${name}, ${t(`room.statuses.${status}`)}, ${details}`,
          onPress: () => navigation.navigate('Room', { id }),
        };

    return (
      <Card title={name} subtitle={details} {...link}>
        {entry ? <WriteState entry={entry} /> : <StatusTag status={status} />}
      </Card>
    );
  }

  return (
    <Screen title={t('profile.rooms')} scroll={false}>
      <LiveRooms rooms={rooms.filter(({ status }) => status === 'pending')} queryKeys={[ROOM_LISTS_KEY]} />
      <List
        data={listedRooms}
        renderItem={renderRoom}
        onRefresh={query.refetch}
        header={listedRooms.length > 0 && <SyncNote />}
        empty={
          <QueryState query={query}>
            <Placeholder
              icon="map-marker-plus"
              title={t('nearby.noOwnRooms')}
              text={t('nearby.emptyText')}
              action={{ label: t('nearby.addRoom'), onPress: () => navigation.navigate('AddRoom') }}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
