import { Card, Stack, Typography } from '@mui/material';
import IconBadge from '../../components/IconBadge.jsx';

export default function PreviewCard({ title, icon, color, children }) {
  return (
    <Card component={Stack} spacing={1} sx={{ p: 2 }}>
      {title && (
        <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
          {icon && <IconBadge icon={icon} color={color} />}
          <Typography variant="h3" component="p">
            {title}
          </Typography>
        </Stack>
      )}
      {children}
    </Card>
  );
}
