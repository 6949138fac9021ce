import { CONTENT_KINDS } from '@botam/domain';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, List } from '@mui/material';
import { useNotify, useRecordContext, useResourceContext, useTranslate } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { useApiQuery } from '../../api/useApiQuery.js';
import QueryFallback from '../../components/QueryFallback.jsx';
import HistoryEntry from './HistoryEntry.jsx';

/** `path` is the item's API path, and `version` is the version that the form was filled from. */
export default function HistoryDialog({ path, version, hasChanges, onClose }) {
  const { isImmutable } = CONTENT_KINDS[useResourceContext()];
  const { status } = useRecordContext();
  const translate = useTranslate();
  const notify = useNotify();
  const history = useApiQuery(`${path}/history`, { gcTime: 0 });
  const canRestore = !hasChanges && (!isImmutable || status === 'draft');

  function handleRestored(item, sourceVersion) {
    notify('history.restored', { type: 'success', messageArgs: { version: sourceVersion } });
    onClose();
  }

  const restoration = useApiMutation((sourceVersion) => api.post(`${path}/restore`, { version, sourceVersion }), {
    onSuccess: handleRestored,
  });

  return (
    <Dialog open fullWidth maxWidth="md" onClose={onClose}>
      <DialogTitle>{translate('history.title')}</DialogTitle>
      <DialogContent>
        {hasChanges && <Alert severity="info">{translate('history.saveFirst')}</Alert>}
        {!history.data && <QueryFallback query={history} />}
        <List disablePadding>
          {history.data?.items.map((entry) => (
            <HistoryEntry
              key={`${entry.version} ${entry.action} ${entry.at}`}
              path={path}
              entry={entry}
              canRestore={canRestore && entry.version < version}
              onRestore={() => restoration.mutate(entry.version)}
            />
          ))}
        </List>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{translate('ra.action.close')}</Button>
      </DialogActions>
    </Dialog>
  );
}
