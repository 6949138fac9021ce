import { listDifferences } from '@botam/domain';
import { Alert, AlertTitle, Button, Card, Stack, Typography } from '@mui/material';
import { useResourceContext, useTranslate } from 'react-admin';
import Differences from '../history/Differences.jsx';
import { getAuthorLabel, getFieldLabel } from '../labels.js';

function focusElement(element) {
  element?.focus();
}

/** Shown when the stored item has changed since the form was filled, and the form has unsaved changes. */
export default function ConflictPanel({ item, editor }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const remoteDifferences = listDifferences(kind, editor.base.data, item.data);
  const overlappingLabels = listDifferences(kind, editor.base.data, editor.data)
    .filter(({ field }) => remoteDifferences.some((difference) => difference.field === field))
    .map(({ field }) => getFieldLabel(translate, kind, field));

  return (
    <Card component={Stack} spacing={2} sx={{ p: 2.5 }}>
      <Alert ref={focusElement} tabIndex={-1} severity="warning" sx={{ outline: 0 }}>
        <AlertTitle>{translate('conflict.title', { author: getAuthorLabel(translate, item) })}</AlertTitle>
        {translate('conflict.text')}
      </Alert>
      <Differences differences={remoteDifferences} />
      {overlappingLabels.length > 0 && (
        <Typography>{translate('conflict.overlap', { fields: overlappingLabels.join('; ') })}</Typography>
      )}
      <Button variant="contained" sx={{ alignSelf: 'flex-start' }} onClick={editor.mergeLatest}>
        {translate('conflict.merge')}
      </Button>
    </Card>
  );
}
