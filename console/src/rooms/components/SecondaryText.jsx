import { Typography } from '@mui/material';

export default function SecondaryText({ children }) {
  return (
    <Typography component="div" variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}
