import { ARTICLE_SECTIONS, CONTENT_STATUSES } from '@botam/domain';
import AddIcon from '@mui/icons-material/AddRounded';
import { Button, Stack } from '@mui/material';
import { FilterLiveForm, SelectInput, TextInput, useResourceContext, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

const buildChoices = (ids, textKey) => ids.map((id) => ({ id, name: `${textKey}.${id}` }));

export default function ListToolbar() {
  const kind = useResourceContext();
  const translate = useTranslate();
  const statuses = kind === 'recipes' ? [...CONTENT_STATUSES, 'unsigned'] : CONTENT_STATUSES;
  const selectProps = { emptyText: 'list.all', helperText: false, sx: { flex: '0 1 210px', m: 0 } };

  return (
    <FilterLiveForm>
      <Stack direction="row" spacing={1.5} sx={{ p: 2, flexWrap: 'wrap', alignItems: 'center' }}>
        <TextInput source="q" type="search" label="list.search" helperText={false} sx={{ flex: '1 1 220px', m: 0 }} />
        {kind === 'articles' && (
          <SelectInput source="section" choices={buildChoices(ARTICLE_SECTIONS, 'options.section')} {...selectProps} />
        )}
        <SelectInput source="status" label="list.status" choices={buildChoices(statuses, 'statuses')} {...selectProps} />
        <Button component={Link} to={`/${kind}/create`} variant="contained" startIcon={<AddIcon />}>
          {translate(`resources.${kind}.create`)}
        </Button>
      </Stack>
    </FilterLiveForm>
  );
}
