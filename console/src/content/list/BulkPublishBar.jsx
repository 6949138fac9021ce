import { Button, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useNotify, useResourceContext, useTranslate } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import ConfirmButton from '../../components/ConfirmButton.jsx';
import RefusalsDialog from './RefusalsDialog.jsx';

export default function BulkPublishBar({ items, onClear }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const notify = useNotify();
  const [partialResult, setPartialResult] = useState(null);

  const publishItems = (selected) =>
    api.post(`/console/${kind}/publish`, { items: selected.map(({ id, version }) => ({ id, version })) });

  function handleSuccess({ published, refused }, selected) {
    onClear();
    if (refused.length === 0) {
      notify('list.publishedCount', { type: 'success', messageArgs: { count: published.length } });
      return;
    }
    const refusals = refused.map(({ id, error }) => ({ item: selected.find((item) => item.id === id), error }));
    setPartialResult({ publishedCount: published.length, refusals });
  }

  const publication = useApiMutation(publishItems, { onSuccess: handleSuccess });

  if (partialResult) return <RefusalsDialog {...partialResult} onClose={() => setPartialResult(null)} />;
  if (items.length === 0) return null;
  return (
    <Stack direction="row" spacing={1} sx={styles.bar}>
      <Typography role="status" sx={{ flexGrow: 1, fontWeight: 700 }}>
        {translate('list.selectedCount', { count: items.length })}
      </Typography>
      <Button onClick={onClear}>{translate('list.clearSelection')}</Button>
      <ConfirmButton
        textKey={kind === 'rule-sets' ? 'confirmations.publishRuleSet' : 'confirmations.publishSelected'}
        variant="contained"
        loading={publication.isPending}
        onConfirm={() => publication.mutate(items)}
      />
    </Stack>
  );
}

const styles = {
  bar: { position: 'sticky', bottom: 0, zIndex: 2, px: 2, py: 1.5, alignItems: 'center', bgcolor: 'primary.tint' },
};
