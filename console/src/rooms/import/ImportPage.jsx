import { Alert, Button, LinearProgress, Stack } from '@mui/material';
import { Title, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { ROOMS_PATH } from '../paths.js';
import FilePicker from './FilePicker.jsx';
import ImportHelp from './ImportHelp.jsx';
import ImportPreview from './ImportPreview.jsx';
import { useRoomImport } from './useRoomImport.js';

export default function ImportPage() {
  const translate = useTranslate();
  const { preview, submission, selectFile } = useRoomImport();

  return (
    <Stack spacing={2}>
      <Title title="roomImport.title" />
      <FilePicker
        fileName={preview.variables?.name}
        error={preview.error}
        isPrimary={!preview.data}
        onSelect={selectFile}
      />
      {submission.isSuccess && (
        <Alert
          severity="success"
          action={
            <Button component={Link} to={ROOMS_PATH} size="small">
              {translate('roomImport.showRooms')}
            </Button>
          }
        >
          {translate('roomImport.added', { smart_count: submission.data.addedCount })}
        </Alert>
      )}
      {preview.isPending && <LinearProgress aria-label={translate('roomImport.reading')} />}
      {preview.isSuccess && (
        <ImportPreview
          preview={preview.data}
          isSubmitting={submission.isPending}
          onSubmit={(confirmedRows) => submission.mutate({ file: preview.data.file, confirmedRows })}
        />
      )}
      {(preview.isIdle || preview.isError) && <ImportHelp />}
    </Stack>
  );
}
