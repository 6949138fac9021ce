import { Stack, Typography } from '@mui/material';
import { useResourceContext, useTranslate } from 'react-admin';
import Mark from '../../components/Mark.jsx';
import { formatFieldValue, getFieldLabel } from '../labels.js';
import { diffWords } from './diffWords.js';

const CONTEXT_LENGTH = 80;

function DiffPart({ removed, added, common }) {
  const isLong = common.length > 3 * CONTEXT_LENGTH;

  return (
    <>
      {removed && <Mark component="del" color="error">{removed}</Mark>}
      {removed && added && ' '}
      {added && <Mark component="ins" color="success">{added}</Mark>}
      {isLong ? `${common.slice(0, CONTEXT_LENGTH)} […] ${common.slice(-CONTEXT_LENGTH)}` : common}
    </>
  );
}

function Difference({ field, before, after }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const formatValue = (value) => formatFieldValue(translate, kind, field, value);
  const parts = diffWords(formatValue(before), formatValue(after));

  return (
    <div>
      <Typography component="dt" variant="body2" color="textSecondary">
        {getFieldLabel(translate, kind, field)}
      </Typography>
      <Typography component="dd" sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {parts.map((part, index) => (
          <DiffPart key={index} {...part} />
        ))}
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
