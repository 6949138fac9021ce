import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import { createCamera, STREET_SPAN_DEGREES } from '../../components/nearby/mapCamera.js';
import MapFrame from '../../components/nearby/MapFrame.js';
import Note from '../../components/Note.js';
import Screen from '../../components/Screen.js';
import { NEW_ROOM_PIN } from '../../constants/rooms.js';
import { GUTTER, RADIUS } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLastPosition } from '../../hooks/usePosition.js';
import { useProfile } from '../../hooks/useRecords.js';

export default function RoomPinScreen({ navigation, route }) {
  const { t } = useLocale();
  const { districtId } = useProfile();
  const userPosition = useLastPosition();
  const [pin, setPin] = useState(route.params.pin);
  const [camera, setCamera] = useState(() =>
    createCamera({ position: pin ?? userPosition, spanDegrees: STREET_SPAN_DEGREES, districtId }),
  );

  function handleMapPress(position) {
    // At a district's zoom level a fingertip covers hundreds of metres, so the first tap zooms in for a second one.
    if (!pin) setCamera({ centre: position, spanDegrees: STREET_SPAN_DEGREES });
    setPin(position);
  }

  return (
    <Screen
      title={t('addRoom.where')}
      scroll={false}
      footer={<Button label={t('common.done')} disabled={!pin} onPress={() => navigation.popTo('AddRoom', { pin })} />}
    >
      <MapFrame
        camera={camera}
        pins={pin ? [{ ...NEW_ROOM_PIN, ...pin, label: t('addRoom.title') }] : []}
        userPosition={userPosition}
        onPress={handleMapPress}
        notes={<Note icon="gesture-tap" tone="primary" text={t(pin ? 'addRoom.tapAgain' : 'addRoom.tapMap')} />}
        failureNote={<Note text={t('addRoom.mapFailed')} />}
        style={styles.map}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { marginHorizontal: GUTTER, marginVertical: 4, borderRadius: RADIUS.card },
});
