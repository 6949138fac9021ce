import { districtLabel } from '@botam/domain';
import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { useLocaleState, useTranslate } from 'react-admin';
import RoomLink from '../components/RoomLink.jsx';
import RoomStatusTag from '../components/RoomStatusTag.jsx';
import SecondaryText from '../components/SecondaryText.jsx';
import { formatDate, formatRating, joinParts } from '../format.js';

const COLUMNS = ['name', 'districtId', 'status', 'rating', 'createdAt'];

export default function RoomTable({ rooms }) {
  const translate = useTranslate();
  const [language] = useLocaleState();

  return (
    <TableContainer>
      <Table size="small" sx={{ minWidth: 720 }}>
        <TableHead>
          <TableRow>
            {COLUMNS.map((column) => (
              <TableCell key={column}>{translate(`rooms.fields.${column}`)}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rooms.map((room) => (
            <TableRow key={room.id}>
              <TableCell sx={{ py: 1.25 }}>
                <RoomLink id={room.id} name={room.name} />
                <SecondaryText>
                  {joinParts(translate(`rooms.placeTypes.${room.placeType}`), room.address)}
                </SecondaryText>
              </TableCell>
              <TableCell>{districtLabel(room.districtId, language)}</TableCell>
              <TableCell>
                <RoomStatusTag status={room.status} />
              </TableCell>
              <TableCell>{room.rating ? `${formatRating(room.rating)}\u00a0(${room.reviewCount})` : '—'}</TableCell>
              <TableCell>
                {formatDate(room.createdAt)}
                <SecondaryText>{translate(`rooms.sources.${room.source}`)}</SecondaryText>
              </TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
