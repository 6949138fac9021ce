import { Box, Stack } from '@mui/material';
import { Title } from 'react-admin';
import { useApiQuery } from '../api/useApiQuery.js';
import QueryFallback from '../components/QueryFallback.jsx';
import { RoomTaskCards } from '../rooms/index.jsx';
import ContentTaskCards from './ContentTaskCards.jsx';
import UnfinishedWork from './UnfinishedWork.jsx';
import WeekGrid from './WeekGrid.jsx';

export default function HomePage() {
  const query = useApiQuery('/console/overview');
  const overview = query.data;

  return (
    <Stack spacing={2} sx={{ maxWidth: 1400 }}>
      <Title title="home.title" />
      {overview ? (
        <>
          <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { sm: '1fr 1fr', lg: 'repeat(4, 1fr)' } }}>
            <RoomTaskCards />
            <ContentTaskCards overview={overview} />
          </Box>
          <WeekGrid cards={overview.cards} />
          <UnfinishedWork unpublished={overview.unpublished} />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Stack>
  );
}
