import { districtLabel, DISTRICTS } from '@botam/domain';
import ImportIcon from '@mui/icons-material/UploadFileRounded';
import { Box, Button, Stack } from '@mui/material';
import { FilterLiveForm, SelectInput, TextInput, useLocaleState, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { IMPORT_PATH } from '../paths.js';

export default function RoomListToolbar() {
  const translate = useTranslate();
  const [language] = useLocaleState();

  return (
    <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2} sx={{ p: 2, alignItems: { sm: 'center' } }}>
      <Box sx={{ flexGrow: 1 }}>
        <FilterLiveForm>
          <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2} sx={{ maxWidth: 680 }}>
            <TextInput source="search" type="search" label="rooms.search" helperText={false} />
            <SelectInput
              source="districtId"
              label="rooms.fields.districtId"
              choices={DISTRICTS.map(({ id }) => ({ id, name: districtLabel(id, language) }))}
              translateChoice={false}
              emptyText="rooms.allDistricts"
              helperText={false}
              margin="none"
            />
          </Stack>
        </FilterLiveForm>
      </Box>
      <Button component={Link} to={IMPORT_PATH} variant="contained" startIcon={<ImportIcon />} sx={{ flexShrink: 0 }}>
        {translate('roomImport.open')}
      </Button>
    </Stack>
  );
}
