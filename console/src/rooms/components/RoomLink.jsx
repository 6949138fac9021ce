import { Link } from '@mui/material';
import { Link as RouterLink } from 'react-router-dom';
import { getRoomPath } from '../paths.js';

export default function RoomLink({ id, name, ...linkProps }) {
  return (
    <Link
      component={RouterLink}
      to={getRoomPath(id)}
      underline="hover"
      sx={{ fontWeight: 700, overflowWrap: 'anywhere' }}
      {...linkProps}
    >
      {name}
    </Link>
  );
}
