import { useLocale } from '../../hooks/useLocale.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import AmenityTags from './AmenityTags.js';
import OsmCredit from './OsmCredit.js';
import RoomSummary from './RoomSummary.js';

export default function RoomSheet({ room, now, onOpen, onDismiss }) {
  const { t } = useLocale();

  return (
    <Sheet title={room.name} onDismiss={onDismiss}>
      <RoomSummary room={room} now={now} />
      {room.amenities.length > 0 && <AmenityTags amenities={room.amenities} />}
      <OsmCredit rooms={[room]} />
      <Button label={t('nearby.openRoom')} onPress={onOpen} />
    </Sheet>
  );
}
