import { useTranslation } from 'react-i18next';
import { AMENITY_ICONS } from '../../constants/rooms.js';
import Tag from '../Tag.js';
import TagList from '../TagList.js';

export default function AmenityTags({ amenities }) {
  const { t } = useTranslation();

  return (
    <TagList>
      {amenities.map((amenity) => (
        <Tag key={amenity} icon={AMENITY_ICONS[amenity]} tone="primary" text={t(`room.amenities.${amenity}`)} />
      ))}
    </TagList>
  );
}
