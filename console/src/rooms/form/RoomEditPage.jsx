import { Stack } from '@mui/material';
import { Title, useTranslate } from 'react-admin';
import Columns from '../components/Columns.jsx';
import QueryState from '../components/QueryState.jsx';
import DetailsSection from '../details/DetailsSection.jsx';
import ProblemsSection from '../details/ProblemsSection.jsx';
import { useRoom } from '../useRoom.js';
import RoomForm from './RoomForm.jsx';

export default function RoomEditPage() {
  const translate = useTranslate();
  const query = useRoom();

  return (
    <>
      <Title title="rooms.edit.title" />
      <QueryState query={query}>
        {(room) => (
          <Columns>
            <RoomForm key={room.id} room={room} />
            <Stack spacing={2}>
              <ProblemsSection problems={room.problems} />
              <DetailsSection title={translate('rooms.edit.stored')} room={room} />
            </Stack>
          </Columns>
        )}
      </QueryState>
    </>
  );
}
