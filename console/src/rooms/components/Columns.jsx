import { Box } from '@mui/material';

/** Two columns in a wide window, and one in a narrow window. */
export default function Columns({ alignItems = 'start', children }) {
  const gridTemplateColumns = { xs: 'minmax(0, 1fr)', lg: 'repeat(2, minmax(0, 1fr))' };
  return <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns, alignItems }}>{children}</Box>;
}
