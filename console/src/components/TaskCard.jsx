import CheckIcon from '@mui/icons-material/CheckRounded';
import { Button, Card, Stack, Typography } from '@mui/material';
import { Link } from 'react-router-dom';
import IconBadge from './IconBadge.jsx';

/** A card of the home page. With `isDone` it shows a tick and no action. All texts are translated by the caller. */
export default function TaskCard({ icon, title, text, isDone, actionLabel, to, children }) {
  return (
    <Card component={Stack} spacing={1.5} sx={{ p: 2.5, alignItems: 'flex-start' }}>
      <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
        <IconBadge icon={isDone ? CheckIcon : icon} color={isDone ? 'success' : 'warning'} />
        <Typography variant="h3" component="h2">
          {title}
        </Typography>
      </Stack>
      <Typography color="textSecondary" sx={{ flexGrow: 1 }}>
        {text}
      </Typography>
      {children}
      {!isDone && to && (
        <Button component={Link} to={to} variant="outlined">
          {actionLabel}
        </Button>
      )}
    </Card>
  );
}
