import { districtLabel, getDisplayStatus } from '@botam/domain';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useServerNow } from '../../hooks/useServerNow.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Note from '../Note.js';
import WriteState from '../WriteState.js';
import AmenityTags from './AmenityTags.js';
import HoursCard from './HoursCard.js';
import RoomSummary from './RoomSummary.js';

/** The room's own data. `statusEntry` is the user's status report in the outbox, if any. */
export default function RoomOverview({ room, clockOffsetMs, statusEntry }) {
  const { t, language } = useLocale();
  const now = useServerNow(clockOffsetMs);
  useAnnouncement(`${room.name}: ${t(`room.statuses.${getDisplayStatus(room, now)}`)}`);

  return (
    <>
      <Card>
        <View>
          <AppText variant="heading" level={2}>
            {room.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {`${t(`room.placeTypes.${room.placeType}`)} · ${districtLabel(room.districtId, language)}`}
          </AppText>
        </View>
        <RoomSummary room={room} now={now} />
        {statusEntry && <WriteState entry={statusEntry} />}
        {room.status !== 'approved' && <Note text={t(`room.notes.${room.status}`, { reason: room.rejectionReason })} />}
      </Card>
      <Card title={t('room.amenitiesTitle')}>
        {room.amenities.length > 0 ? (
          <AmenityTags amenities={room.amenities} />
        ) : (
          <AppText tone="muted">{t('room.notSpecified')}</AppText>
        )}
      </Card>
      <HoursCard hours={room.hours} />
    </>
  );
}
