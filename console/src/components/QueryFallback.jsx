import { Alert, Box, Button, CircularProgress } from '@mui/material';
import { useTranslate } from 'react-admin';

/** Rendered in place of a query's data: its error with a retry button, or a spinner. */
export default function QueryFallback({ query: { error, refetch } }) {
  const translate = useTranslate();

  if (error) {
    return (
      <Alert
        severity="error"
        sx={{ alignItems: 'center' }}
        action={<Button onClick={() => refetch()}>{translate('app.retry')}</Button>}
      >
        {translate(error.message)}
      </Alert>
    );
  }
  return (
    <Box sx={{ p: 6, textAlign: 'center' }}>
      <CircularProgress aria-label={translate('ra.page.loading')} />
    </Box>
  );
}
