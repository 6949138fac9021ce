import { Stack, Typography } from '@mui/material';
import { useResourceContext, useTranslate } from 'react-admin';
import Mark from '../../components/Mark.jsx';
import { formatFieldValue, getFieldLabel } from '../labels.js';
import { splitChange } from './splitChange.js';

const CONTEXT_LENGTH = 80;

function Difference({ field, before, after }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const formatValue = (value) => formatFieldValue(translate, kind, field, value);
  const { prefix, removed, added, suffix } = splitChange(formatValue(before), formatValue(after));

  return (
    <div>
      <Typography component="dt" variant="body2" color="textSecondary">
        {getFieldLabel(translate, kind, field)}
      </Typography>
      <Typography component="dd" sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {prefix.length > CONTEXT_LENGTH && '…'}
        {prefix.slice(-CONTEXT_LENGTH)}
        <Mark component="del" color="error">
          {removed}
        </Mark>
        {removed && added && ' '}
        <Mark component="ins" color="success">
          {added}
        </Mark>
        {suffix.slice(0, CONTEXT_LENGTH)}
        {suffix.length > CONTEXT_LENGTH && '…'}
      </Typography>
    </div>
  );
}

/** Renders the result of `listDifferences`, with removed words struck through and added words underlined. */
export default function Differences({ differences }) {
  return (
    <Stack component="dl" spacing={1.5} sx={{ m: 0 }}>
      {differences.map((difference) => (
        <Difference key={difference.field} {...difference} />
      ))}
    </Stack>
  );
}
