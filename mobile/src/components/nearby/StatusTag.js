import { ROOM_STATUS_STYLES } from '../../constants/rooms.js';
import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../Tag.js';

export default function StatusTag({ status }) {
  const { t } = useLocale();
  return <Tag {...ROOM_STATUS_STYLES[status]} text={t(`room.statuses.${status}`)} />;
}
