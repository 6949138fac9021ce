import { Link } from '@mui/material';
import { useTranslate } from 'react-admin';
import { formatPosition } from '../format.js';

export default function MapLink({ position }) {
  const translate = useTranslate();
  const { lat, lng } = position;
  const href = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=18/${lat}/${lng}`;

  return (
    <Link href={href} target="_blank" rel="noreferrer" title={translate('rooms.openMap')} sx={{ whiteSpace: 'nowrap' }}>
      {formatPosition(position)}
    </Link>
  );
}
