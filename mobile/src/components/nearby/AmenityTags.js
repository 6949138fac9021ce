import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AMENITY_ICONS } from '../../constants/rooms.js';
import Tag from '../Tag.js';

export default function AmenityTags({ amenities }) {
  const { t } = useTranslation();

  return (
    <View style={styles.tags}>
      {amenities.map((amenity) => (
        <Tag key={amenity} icon={AMENITY_ICONS[amenity]} tone="primary" text={t(`room.amenities.${amenity}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
