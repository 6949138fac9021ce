import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { NEW_ROOM_PIN } from '../../constants/rooms.js';
import { RADIUS } from '../../constants/theme.js';
import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { STREET_SPAN_DEGREES } from './mapCamera.js';

/** A map that ignores touches, so that it does not capture the form's scrolling. */
export default function PinPreview({ pin: { lat, lng } }) {
  const { t } = useLocale();
  const { RoomMap } = useServices();
  const camera = useMemo(() => ({ centre: { lat, lng }, spanDegrees: STREET_SPAN_DEGREES }), [lat, lng]);

  return (
    <View aria-hidden style={styles.preview}>
      <RoomMap camera={camera} pins={[{ ...NEW_ROOM_PIN, lat, lng, label: t('addRoom.title') }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 128, overflow: 'hidden', borderRadius: RADIUS.control, pointerEvents: 'none' },
});
