import { Box, Typography } from '@mui/material';

export default function Fieldset({ label, children }) {
  return (
    <Box component="fieldset" sx={{ m: 0, p: 0, border: 0, minWidth: 0 }}>
      <Typography component="legend" variant="h4" sx={{ p: 0, mb: 2 }}>
        {label}
      </Typography>
      {children}
    </Box>
  );
}
