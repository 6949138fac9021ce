import { Stack } from '@mui/material';
import { useEffect } from 'react';
import { Title, useTranslate } from 'react-admin';
import { useParams } from 'react-router-dom';
import { removeLocalDrafts } from '../../drafts/localDrafts.js';
import Columns from '../components/Columns.jsx';
import QueryState from '../components/QueryState.jsx';
import DetailsSection from '../details/DetailsSection.jsx';
import ProblemsSection from '../details/ProblemsSection.jsx';
import { getRoomEditPath } from '../paths.js';
import { useRoom } from '../useRoom.js';
import RoomForm from './RoomForm.jsx';

export default function RoomEditPage() {
  const translate = useTranslate();
  const { id } = useParams();
  const query = useRoom();
  const isDeleted = query.error?.code === 'not_found';

  // A merge deletes a room. Its correction can no longer be saved, so the home page must stop linking to it.
  useEffect(() => {
    if (isDeleted) removeLocalDrafts(getRoomEditPath(id));
  }, [id, isDeleted]);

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
