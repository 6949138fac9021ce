import { IMPORT_ROW_STATUSES } from '@botam/domain/roomImport/index.js';
import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import FilterTabs from '../components/FilterTabs.jsx';
import PreviewTable from './PreviewTable.jsx';

/** Returns the rows for each tab. */
function groupRows(rows) {
  const byStatus = IMPORT_ROW_STATUSES.map((status) => [status, rows.filter((row) => row.status === status)]);
  return { all: rows, ...Object.fromEntries(byStatus), warned: rows.filter(({ warnings }) => warnings.length > 0) };
}

export default function ImportPreview({ preview: { source, rows, ignoredColumns }, isSubmitting, onSubmit }) {
  const translate = useTranslate();
  const [tab, setTab] = useState('all');
  const [confirmedRows, setConfirmedRows] = useState([]);
  const groups = groupRows(rows);
  const addedCount = groups.new.length + confirmedRows.length;

  function handleConfirm(rowNumber, isConfirmed) {
    setConfirmedRows(
      isConfirmed ? [...confirmedRows, rowNumber] : confirmedRows.filter((other) => other !== rowNumber),
    );
  }

  return (
    <>
      {ignoredColumns.length > 0 && (
        <Alert severity="warning">
          {translate('roomImport.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        </Alert>
      )}
      <Card sx={{ overflow: 'clip' }}>
        <FilterTabs
          label={translate('roomImport.columns.result')}
          values={Object.keys(groups).filter((group) => groups[group].length > 0)}
          value={tab}
          getLabel={(group) => `${translate(`roomImport.tabs.${group}`)} · ${groups[group].length}`}
          onChange={setTab}
        />
        <PreviewTable
          key={tab}
          source={source}
          rows={groups[tab]}
          confirmedRows={confirmedRows}
          onConfirm={handleConfirm}
        />
        <Stack direction="row" spacing={2} sx={styles.footer}>
          <Typography color="textSecondary" sx={{ flex: '1 1 240px' }}>
            {translate(addedCount > 0 ? 'roomImport.submitHint' : 'roomImport.nothingToAdd')}{' '}
            {groups.invalid.length > 0 && translate('roomImport.fixHint')}
          </Typography>
          {addedCount > 0 && (
            <Button variant="contained" disabled={isSubmitting} onClick={() => onSubmit(confirmedRows)}>
              {translate('roomImport.submit', { smart_count: addedCount })}
            </Button>
          )}
        </Stack>
      </Card>
    </>
  );
}

const styles = {
  footer: {
    position: 'sticky',
    bottom: 0,
    mt: '-1px',
    p: 2,
    alignItems: 'center',
    flexWrap: 'wrap',
    bgcolor: 'background.paper',
    borderTop: 1,
    borderColor: 'divider',
  },
};
