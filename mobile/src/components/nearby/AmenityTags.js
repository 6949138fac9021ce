import { AMENITY_ICONS } from '../../constants/rooms.js';
import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../Tag.js';
import TagList from '../TagList.js';

export default function AmenityTags({ amenities }) {
  const { t } = useLocale();

  return (
    <TagList>
      {amenities.map((amenity) => (
        <Tag key={amenity} icon={AMENITY_ICONS[amenity]} tone="primary" text={t(`room.amenities.${amenity}`)} />
      ))}
    </TagList>
  );
}
