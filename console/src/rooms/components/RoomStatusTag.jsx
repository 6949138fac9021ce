import { useTranslate } from 'react-admin';
import Tag from '../../components/Tag.jsx';

const STATUS_COLORS = { pending: 'warning', approved: 'success', rejected: 'error', closed: 'neutral' };

export default function RoomStatusTag({ status }) {
  const translate = useTranslate();
  return <Tag color={STATUS_COLORS[status]} label={translate(`rooms.statuses.${status}`)} />;
}
