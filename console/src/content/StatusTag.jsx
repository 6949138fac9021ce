import { useTranslate } from 'react-admin';
import Tag from '../components/Tag.jsx';

const STATUS_COLORS = { draft: 'neutral', changed: 'warning', published: 'success', withdrawn: 'error' };

export default function StatusTag({ status }) {
  const translate = useTranslate();
  return <Tag label={translate(`statuses.${status}`)} color={STATUS_COLORS[status]} />;
}
