import { Alert, Stack } from '@mui/material';
import { Title, useTranslate } from 'react-admin';
import Columns from '../components/Columns.jsx';
import QueryState from '../components/QueryState.jsx';
import { useRoom } from '../useRoom.js';
import DetailsSection from './DetailsSection.jsx';
import NeighboursSection from './NeighboursSection.jsx';
import PhotosSection from './PhotosSection.jsx';
import ProblemsSection from './ProblemsSection.jsx';
import RoomActions from './RoomActions.jsx';

export default function RoomPage() {
  const translate = useTranslate();
  const query = useRoom();

  return (
    <>
      {/* An element, because react-admin treats a string as a translation key. */}
      <Title title={<span>{query.data?.name ?? translate('rooms.room')}</span>} />
      <QueryState query={query}>
        {(room) => (
          <Stack key={room.id} spacing={2}>
            <RoomActions room={room} />
            {room.rejectionReason && (
              <Alert severity="info">{translate('rooms.rejectedBecause', { reason: room.rejectionReason })}</Alert>
            )}
            <Columns>
              <Stack spacing={2}>
                <DetailsSection title={translate('rooms.details')} room={room} />
                <ProblemsSection problems={room.problems} />
              </Stack>
              <Stack spacing={2}>
                <PhotosSection photoIds={room.photoIds} />
                <NeighboursSection room={room} />
              </Stack>
            </Columns>
          </Stack>
        )}
      </QueryState>
    </>
  );
}
