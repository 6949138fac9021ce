import { Avatar } from '@mui/material';

/** `color` is a palette key: primary, secondary, success, warning or error. */
export default function IconBadge({ icon: Icon, color = 'primary' }) {
  return (
    <Avatar sx={{ bgcolor: `${color}.tint`, color: `${color}.main` }}>
      <Icon />
    </Avatar>
  );
}
