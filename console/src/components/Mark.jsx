import { Box } from '@mui/material';

/** Highlighted text. `color` is a palette key. */
export default function Mark({ color, component = 'mark', children }) {
  return (
    <Box component={component} sx={{ bgcolor: `${color}.tint`, color: `${color}.main`, fontWeight: 700 }}>
      {children}
    </Box>
  );
}
