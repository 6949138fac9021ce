import { filterRooms, getDisplayStatus, mergeRoomLists, roundPosition, sortRoomsByDistance } from '@botam/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROOM_STATUS_STYLES } from '../../constants/rooms.js';
import { GUTTER } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useFilteredRoomSearch, useRoomSearch } from '../../hooks/useRoomQueries.js';
import { ROOM_LISTS_KEY } from '../../store/roomCache.js';
import FloatingButton from '../FloatingButton.js';
import IconButton from '../IconButton.js';
import Note from '../Note.js';
import SyncNote from '../SyncNote.js';
import LiveRooms from './LiveRooms.js';
import { createCamera, NEIGHBOURHOOD_SPAN_DEGREES } from './mapCamera.js';
import MapFrame from './MapFrame.js';
import RoomSheet from './RoomSheet.js';

const MAX_PIN_COUNT = 100;

/** Shows the rooms of `nearby` (see `useNearbyRooms`), and loads more around the centre when the map is moved. */
export default function NearbyMap({ nearby, filters, addAction, onShowList, onOpenRoom }) {
  const { t } = useLocale();
  const { now, position, districtId } = nearby;
  const createHomeCamera = () => createCamera({ position, districtId, spanDegrees: NEIGHBOURHOOD_SPAN_DEGREES });
  const [camera, setCamera] = useState(createHomeCamera);
  const [centre, setCentre] = useState(null);
  const [pressedRoom, setPressedRoom] = useState(null);

  const areaQuery = useRoomSearch(centre, { placeholderData: keepPreviousData });
  const areaMatches = useFilteredRoomSearch(centre, filters);
  const isLoading = !nearby.query.data || nearby.isLoadingMatches || areaMatches.isLoading;
  const knownRooms = mergeRoomLists(nearby.rooms, mergeRoomLists(areaQuery.data?.items ?? [], areaMatches.rooms));
  const matchingRooms = filterRooms(knownRooms, filters, now);
  const rooms = sortRoomsByDistance(matchingRooms, centre ?? camera.centre).slice(0, MAX_PIN_COUNT);
  const findRoom = (roomId) => knownRooms.find(({ id }) => id === roomId);
  // iOS centres the map on a pressed pin, and the new centre's rooms may not include it or may fail to load.
  const selectedRoom = findRoom(pressedRoom?.id) ?? pressedRoom;

  // A stable order keeps React from moving native markers, which removes and re-adds them.
  const pins = rooms
    .map((room) => {
      const status = getDisplayStatus(room, now);
      const label = `${room.name}, ${t(`room.statuses.${status}`)}`;
      return { id: room.id, lat: room.lat, lng: room.lng, label, ...ROOM_STATUS_STYLES[status] };
    })
    .sort((a, b) => (a.id < b.id ? -1 : 1));

  function handleOpenRoom() {
    setPressedRoom(null);
    onOpenRoom(selectedRoom.id);
  }

  return (
    <View style={styles.container}>
      <LiveRooms rooms={rooms} queryKeys={[[...ROOM_LISTS_KEY, centre]]} />
      <MapFrame
        camera={camera}
        pins={pins}
        userPosition={position}
        onPinPress={(roomId) => setPressedRoom(findRoom(roomId))}
        onCentreChange={(mapCentre) => setCentre(roundPosition(mapCentre))}
        failureNote={<Note text={t('nearby.mapFailed')} action={t('nearby.showList')} onPress={onShowList} />}
        notes={
          <>
            <SyncNote />
            {!isLoading && rooms.length === 0 && (
              <Note text={t(knownRooms.length > 0 ? 'nearby.noMatches' : 'nearby.emptyTitle')} />
            )}
          </>
        }
      />
      <View style={styles.controls}>
        {position && (
          <IconButton
            icon="crosshairs-gps"
            tone="primary"
            fill="card"
            label={t('nearby.recentre')}
            onPress={() => setCamera(createHomeCamera())}
          />
        )}
        <FloatingButton {...addAction} />
      </View>
      {selectedRoom && (
        <RoomSheet room={selectedRoom} now={now} onOpen={handleOpenRoom} onDismiss={() => setPressedRoom(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: 4 },
  // The bottom offset keeps Google's logo visible, as the Maps terms require.
  controls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: 36,
    alignItems: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
});
