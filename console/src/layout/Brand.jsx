import { Box, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';

export default function Brand() {
  const translate = useTranslate();

  return (
    <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
      <Box component="img" src={`${import.meta.env.BASE_URL}icon.svg`} alt="" sx={{ width: 44, borderRadius: 1 }} />
      <div>
        <Typography variant="h3" component="p">
          {translate('app.name')}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {translate('app.subtitle')}
        </Typography>
      </div>
    </Stack>
  );
}
