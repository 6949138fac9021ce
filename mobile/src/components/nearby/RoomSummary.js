import { getDisplayStatus, metresBetween } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { ACCESS_ICONS } from '../../constants/rooms.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLastPosition } from '../../hooks/usePosition.js';
import { describeOpening, describeRating, formatDistance } from '../../i18n/roomText.js';
import AppText from '../AppText.js';
import IconLine from './IconLine.js';
import StatusTag from './StatusTag.js';

function describeLastReport({ lastReport }, status, now, { t, format }) {
  if (!lastReport) return t('room.noReports');
  const ago = format.ago(lastReport.at, now);
  return t(status === 'unknown' ? `room.expiredReport.${lastReport.value}` : 'room.reported', { ago });
}

/** The status with its time, whether the room is open, and how to find and enter it. */
export default function RoomSummary({ room, now }) {
  const locale = useLocale();
  const { t } = locale;
  const position = useLastPosition();
  const status = getDisplayStatus(room, now);
  const opening = room.status === 'closed' ? null : describeOpening(room.hours, now, t);
  const distance = position && formatDistance(metresBetween(position, room), locale);

  return (
    <>
      <View style={styles.status}>
        <StatusTag status={status} />
        {room.status === 'approved' && (
          <AppText variant="caption" tone="muted" style={styles.reportTime}>
            {describeLastReport(room, status, now, locale)}
          </AppText>
        )}
      </View>
      <View style={styles.facts}>
        {opening && <IconLine icon="clock-outline" tone={opening.isOpen ? 'green' : 'rose'} text={opening.text} />}
        <IconLine icon="map-marker-outline" text={[distance, room.address].filter(Boolean).join(' · ')} />
        <IconLine icon="sign-direction" text={room.directions} />
        <IconLine icon={ACCESS_ICONS[room.access]} text={t(`room.access.${room.access}`)} />
        {room.rating !== null && <IconLine icon="star" tone="amber" text={describeRating(room, locale)} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  reportTime: { flexShrink: 1 },
  facts: { gap: 8 },
});
