import { Card, Stack, Typography } from '@mui/material';
import { useNotify, useResourceContext, useTranslate } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import ConfirmButton from '../../components/ConfirmButton.jsx';
import HistoryButton from '../history/HistoryButton.jsx';
import StatusTag from '../StatusTag.jsx';

/** The status of a stored item, with the actions that do not depend on the form. */
export default function ItemHeader({ item, editor }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const notify = useNotify();
  const navigate = useNavigate();
  const path = `/console/${kind}/${item.id}`;

  function handleDeleted() {
    editor.removeLocalDraft();
    notify('editor.deleted', { type: 'success' });
    navigate(`/${kind}`, { replace: true });
  }

  const deletion = useApiMutation(() => api.delete(path), { onSuccess: handleDeleted });
  const withdrawal = useApiMutation(() => api.post(`${path}/withdraw`), {
    onSuccess: () => notify('editor.withdrawn', { type: 'success' }),
  });

  return (
    <Card component={Stack} direction="row" spacing={1} sx={{ px: 2.5, py: 1.5, alignItems: 'center', flexWrap: 'wrap' }}>
      <Stack spacing={0.5} sx={{ flex: '1 1 200px', alignItems: 'flex-start' }}>
        <StatusTag status={item.status} />
        <Typography variant="body2" color="textSecondary">
          {translate(`editor.visibility.${item.status}`, { version: item.version, published: item.publishedVersion })}
        </Typography>
      </Stack>
      <HistoryButton path={path} version={editor.base.version} hasChanges={editor.hasChanges} />
      {item.publishedVersion !== null && (
        <ConfirmButton
          textKey={kind === 'vaccines' ? 'confirmations.withdrawVaccine' : 'confirmations.withdraw'}
          color="error"
          loading={withdrawal.isPending}
          onConfirm={withdrawal.mutate}
        />
      )}
      {item.status === 'draft' && (
        <ConfirmButton textKey="confirmations.delete" color="error" loading={deletion.isPending} onConfirm={deletion.mutate} />
      )}
    </Card>
  );
}
