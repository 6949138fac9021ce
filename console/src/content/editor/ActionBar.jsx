import { CONTENT_KINDS, findPromotionIn } from '@botam/domain';
import { Box, Button, Card, Stack, Typography } from '@mui/material';
import { useResourceContext, useTranslate } from 'react-admin';
import ConfirmButton from '../../components/ConfirmButton.jsx';
import { useEditorActions } from './useEditorActions.js';

export default function ActionBar({ item, editor }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const { save, publish } = useEditorActions({ kind, item, editor });
  const { hasChanges, hasConflict } = editor;
  const { isImmutable } = CONTENT_KINDS[kind];
  if (isImmutable && item.status === 'published' && !hasChanges) return null;

  const isBlocked = hasConflict || save.isPending || publish.isPending;
  const flaggedWords = [...new Set(findPromotionIn(editor.data).map(({ text }) => text))];
  const publishProps = {
    variant: 'contained',
    loading: publish.isPending,
    disabled: isBlocked || (item.status === 'published' && !hasChanges),
  };

  return (
    <Card component={Stack} direction="row" spacing={1} sx={styles.bar}>
      <Box sx={{ flex: '1 1 140px', overflowWrap: 'anywhere' }}><div role="status">
        <Typography variant="body2" color="textSecondary">
          {translate(hasChanges || !item.id ? 'statuses.unsaved' : 'editor.allSaved')}
        </Typography>
        {flaggedWords.length > 0 && (
          <Typography variant="body2" color="error">
            {translate('contentCheck.summary', { words: flaggedWords.join(', ') })}
          </Typography>
        )}
</div>
      {hasChanges && <ConfirmButton textKey="confirmations.discard" size="small" sx={{ px: 0, py: 0.5, textAlign: 'left' }} onConfirm={editor.discardChanges} />}
</Box>
<Stack direction="row" spacing={1}>
      <Button
        variant="outlined"
        loading={save.isPending}
        disabled={isBlocked || (item.id !== null && !hasChanges)}
        onClick={() => save.mutate()}
      >
        {translate('editor.save')}
      </Button>
      {isImmutable ? (
        <ConfirmButton {...publishProps} textKey="confirmations.publishRuleSet" onConfirm={publish.mutate} />
      ) : (
        <Button {...publishProps} onClick={() => publish.mutate()}>
          {translate('editor.publish')}
        </Button>
      )}
</Stack></Card>
  );
}

const styles = {
  bar: {
    position: 'sticky',
    bottom: 0,
    zIndex: 2,
    px: 2.5,
    py: 1.5,
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    border: 1,
    borderColor: 'divider',
    boxShadow: 2,
  },
};
