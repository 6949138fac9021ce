import { Card, Stack, Typography } from '@mui/material';

export default function Section({ title, children }) {
  return (
    <Card component={Stack} spacing={1.5} sx={{ p: 2.5, overflowWrap: 'anywhere' }}>
      <Typography variant="h3" component="h2">
        {title}
      </Typography>
      {children}
    </Card>
  );
}
