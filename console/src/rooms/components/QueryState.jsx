import { Alert, Button, CircularProgress } from '@mui/material';
import { useTranslate } from 'react-admin';

/** Calls `children` with the data once there is any. Until then it shows a spinner, or the error with a retry button. */
export default function QueryState({ query: { data, error, refetch }, children }) {
  const translate = useTranslate();

  if (data) return children(data);
  if (!error)
    return <CircularProgress aria-label={translate('ra.page.loading')} sx={{ display: 'block', mx: 'auto', my: 6 }} />;
  return (
    <Alert
      severity="error"
      action={
        <Button size="small" onClick={() => refetch()}>
          {translate('app.retry')}
        </Button>
      }
    >
      {translate(error.message)}
    </Alert>
  );
}
