import { Box } from '@mui/material';
import { Title } from 'react-admin';
import { RoomTaskCards } from '../rooms/index.jsx';

export default function HomePage() {
  return (
    <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: 'repeat(auto-fit, minmax(250px, 1fr))' }}>
      <Title title="home.title" />
      <RoomTaskCards />
    </Box>
  );
}
