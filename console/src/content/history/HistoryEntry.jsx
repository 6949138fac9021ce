import { Box, Button, ListItem, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useLocaleState, useResourceContext, useTranslate } from 'react-admin';
import { useApiQuery } from '../../api/useApiQuery.js';
import QueryFallback from '../../components/QueryFallback.jsx';
import { formatTimestamp, getAuthorLabel, getFieldLabel } from '../labels.js';
import { formatSignOff } from '../recipes/formatSignOff.js';
import Differences from './Differences.jsx';

function VersionDetails({ path, version }) {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const query = useApiQuery(`${path}/versions/${version}`);
  if (!query.data) return <QueryFallback query={query} />;

  const { data, differences } = query.data;
  return (
    <Box sx={{ mt: 1.5, pl: 2, borderLeft: 3, borderColor: 'divider' }}>
      <Differences differences={differences} />
      {data.signOff && <Typography>{formatSignOff(translate, language, data.signOff)}</Typography>}
    </Box>
  );
}

export default function HistoryEntry({ path, entry, canRestore, onRestore }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const { action, version, restoredFrom, fields } = entry;
  const isVersion = fields !== undefined;

  return (
    <ListItem divider disableGutters sx={{ display: 'block', py: 1.5 }}>
      <Stack direction="row" spacing={1} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
        <Box sx={{ flex: '1 1 240px' }}>
          <Typography sx={{ fontWeight: 700 }}>{translate(`history.actions.${action}`, { version, restoredFrom })}</Typography>
          <Typography variant="body2" color="textSecondary">
            {`${formatTimestamp(entry.at)} · ${getAuthorLabel(translate, entry)}`}
          </Typography>
          {isVersion && !isExpanded && (
            <Typography variant="body2">{fields.map((field) => getFieldLabel(translate, kind, field)).join('; ')}</Typography>
          )}
        </Box>
        {canRestore && isVersion && (
          <Button variant="outlined" onClick={onRestore}>
            {translate('history.restore', { version })}
          </Button>
        )}
        {isVersion && (
          <Button aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
            {translate('history.showChanges')}
          </Button>
        )}
      </Stack>
      {isExpanded && <VersionDetails path={path} version={version} />}
    </ListItem>
  );
}
