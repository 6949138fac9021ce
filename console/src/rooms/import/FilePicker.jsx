import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@botam/domain/roomImport/index.js';
import ImportIcon from '@mui/icons-material/UploadFileRounded';
import { Alert, Box, Button, Card, Stack, Typography } from '@mui/material';
import { useRef } from 'react';
import { useTranslate } from 'react-admin';
import IconBadge from '../../components/IconBadge.jsx';
import SecondaryText from '../components/SecondaryText.jsx';

const LIMITS = { megabytes: MAX_IMPORT_MEGABYTES, rowCount: MAX_IMPORT_ROWS };

function FileError({ error }) {
  const translate = useTranslate();
  const { fields, values } = error.details;
  const messageKey = fields?.file ? `roomImport.fileErrors.${fields.file}` : error.message;

  return <Alert severity="error">{translate(messageKey, { ...LIMITS, ...values })}</Alert>;
}

export default function FilePicker({ fileName, error, isPrimary, onSelect }) {
  const translate = useTranslate();
  const inputRef = useRef(null);

  function handleChange({ target }) {
    if (target.files.length > 0) onSelect(target.files[0]);
    // Otherwise choosing the same file again, after correcting it, fires no change event.
    target.value = '';
  }

  function handleDrop(event) {
    event.preventDefault();
    if (event.dataTransfer.files.length > 0) onSelect(event.dataTransfer.files[0]);
  }

  return (
    <Card
      component={Stack}
      spacing={2}
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
      sx={{ p: 2.5 }}
    >
      <Stack direction="row" spacing={2} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
        <IconBadge icon={ImportIcon} />
        <Box sx={{ flex: '1 1 200px', overflowWrap: 'anywhere' }}>
          <Typography variant="h3" component="h2">
            {fileName ?? translate('roomImport.prompt')}
          </Typography>
          <SecondaryText>{translate('roomImport.limits', LIMITS)}</SecondaryText>
        </Box>
        <input ref={inputRef} type="file" accept=".csv,.tsv,.txt,.geojson,.json" hidden onChange={handleChange} />
        <Button variant={isPrimary ? 'contained' : 'outlined'} onClick={() => inputRef.current.click()}>
          {translate(fileName ? 'roomImport.chooseAgain' : 'roomImport.choose')}
        </Button>
      </Stack>
      {error && <FileError error={error} />}
    </Card>
  );
}
