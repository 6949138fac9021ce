import { useTranslation } from 'react-i18next';
import { ROOM_STATUS_STYLES } from '../../constants/rooms.js';
import Tag from '../Tag.js';

export default function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag {...ROOM_STATUS_STYLES[status]} text={t(`room.statuses.${status}`)} />;
}
