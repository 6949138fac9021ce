import { Stack, Typography } from '@mui/material';

export default function IconRow({ icon, text }) {
  return (
    <Stack direction="row" spacing={1}>
      {icon}
      <Typography>{text}</Typography>
    </Stack>
  );
}
