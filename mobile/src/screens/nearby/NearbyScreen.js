import { ROOM_FILTERS } from '@botam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipGroup from '../../components/ChipGroup.js';
import LiveRooms from '../../components/nearby/LiveRooms.js';
import NearbyMap from '../../components/nearby/NearbyMap.js';
import RoomList from '../../components/nearby/RoomList.js';
import Screen from '../../components/Screen.js';
import Segments from '../../components/Segments.js';
import { GUTTER } from '../../constants/theme.js';
import { useServices } from '../../context/CoreContext.js';
import { useGate } from '../../hooks/useGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNearbyRooms } from '../../hooks/useNearbyRooms.js';
import { useHasRoomDraft } from '../../hooks/useRoomForm.js';
import { ROOM_LISTS_KEY } from '../../store/roomCache.js';

const VIEWS = ['map', 'list'];

export default function NearbyScreen({ navigation }) {
  const { t } = useLocale();
  const { RoomMap } = useServices();
  const hasDraft = useHasRoomDraft();
  const [view, setView] = useState('list');
  const [filters, setFilters] = useState([]);
  const nearby = useNearbyRooms(filters);

  const handleAddRoom = useGate(['account'], () => navigation.navigate('AddRoom'));
  const viewProps = {
    nearby,
    filters,
    addAction: {
      icon: hasDraft ? 'pencil-outline' : 'plus',
      label: t(hasDraft ? 'nearby.continueDraft' : 'nearby.addRoom'),
      onPress: handleAddRoom,
    },
    onOpenRoom: (id) => navigation.navigate('Room', { id }),
  };

  return (
    <Screen home title={t('tabs.nearby')} scroll={false}>
      <LiveRooms rooms={nearby.rooms} queryKeys={[ROOM_LISTS_KEY]} />
      <View style={styles.controls}>
        {RoomMap && (
          <Segments
            tabs
            label={t('nearby.viewLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`nearby.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
        <ChipGroup
          scroll
          label={t('nearby.filtersLabel')}
          options={ROOM_FILTERS.map((value) => ({ value, label: t(`nearby.filters.${value}`) }))}
          value={filters}
          onChange={setFilters}
        />
      </View>
      {view === 'map' ? (
        // The key resets the camera when the first position arrives.
        <NearbyMap key={nearby.position ? 'position' : 'district'} {...viewProps} onShowList={() => setView('list')} />
      ) : (
        <RoomList {...viewProps} onClearFilters={() => setFilters([])} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 8 },
});
