import { getDisplayStatus } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { AMENITY_ICONS } from '../../constants/rooms.js';
import { useLargeText } from '../../hooks/useLargeText.js';
import { useLocale } from '../../hooks/useLocale.js';
import { describeOpening, describeRating, formatDistance } from '../../i18n/roomText.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import StatusTag from './StatusTag.js';

export default function RoomCard({ room, now, onPress }) {
  const locale = useLocale();
  const { t, format } = locale;
  const isLargeText = useLargeText();
  const status = getDisplayStatus(room, now);
  const distance = room.distanceMetres === undefined ? null : formatDistance(room.distanceMetres, locale);
  const location = room.directions || room.address || t(`room.placeTypes.${room.placeType}`);
  const opening = describeOpening(room.hours, now, t);
  const restriction = room.access === 'free' ? null : t(`room.access.${room.access}`);
  const entryTerms = [opening?.text, restriction].filter(Boolean);

  const spokenParts = [
    room.name,
    distance,
    t(`room.statuses.${status}`),
    ...entryTerms,
    location,
    ...room.amenities.map((amenity) => t(`room.amenities.${amenity}`)),
    room.rating && describeRating(room, locale),
  ];

  return (
    <Card label={spokenParts.filter(Boolean).join(', ')} onPress={onPress}>
      <View style={styles.summary}>
        <View style={!isLargeText && styles.titleLine}>
          <AppText variant="subheading" style={styles.name}>
            {room.name}
          </AppText>
          {distance && <AppText variant="strong">{distance}</AppText>}
        </View>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {location}
        </AppText>
        {entryTerms.length > 0 && (
          <AppText variant="caption" tone={opening?.isOpen === false ? 'rose' : 'muted'}>
            {entryTerms.join(' · ')}
          </AppText>
        )}
      </View>
      <View style={styles.footer}>
        <StatusTag status={status} />
        <View style={styles.icons}>
          {room.amenities.map((amenity) => (
            <Icon key={amenity} name={AMENITY_ICONS[amenity]} size={20} tone="muted" />
          ))}
          {room.rating !== null && (
            <>
              <Icon name="star" size={20} tone="amber" />
              <AppText variant="strong">{format.number(room.rating, 1)}</AppText>
            </>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  name: { flexGrow: 1, flexShrink: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
