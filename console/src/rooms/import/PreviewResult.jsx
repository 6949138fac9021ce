import { Checkbox, FormControlLabel, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import Tag from '../../components/Tag.jsx';
import RoomLink from '../components/RoomLink.jsx';
import { formatMetres } from '../format.js';

const STATUS_COLORS = {
  new: 'success',
  duplicate: 'warning',
  invalid: 'error',
  imported: 'neutral',
  skipped: 'neutral',
};

function IssueList({ issues, color }) {
  const translate = useTranslate();

  return issues.map(({ field, code, text }) => (
    <Typography key={field} variant="body2" color={color}>
      {field !== 'row' && <strong>{translate(`rooms.fields.${field}`)}. </strong>}
      {translate(`fields.${code}`, { text })}
    </Typography>
  ));
}

function DuplicateNote({ duplicateOf: { roomId, rowNumber, name, status, distanceMetres } }) {
  const translate = useTranslate();
  const distance = formatMetres(distanceMetres);

  if (!roomId)
    return <Typography variant="body2">{translate('roomImport.nearRow', { distance, rowNumber, name })}</Typography>;
  return (
    <Typography variant="body2">
      {translate('roomImport.nearRoom', { distance })}{' '}
      <RoomLink id={roomId} name={name} underline="always" target="_blank" /> (
      {translate(`rooms.statuses.${status}`).toLowerCase()})
    </Typography>
  );
}

export default function PreviewResult({ row, isConfirmed, onConfirm }) {
  const translate = useTranslate();
  const confirmLabel = translate('roomImport.confirm');

  return (
    <Stack spacing={0.5} sx={{ alignItems: 'flex-start' }}>
      <Tag color={STATUS_COLORS[row.status]} label={translate(`roomImport.statuses.${row.status}`)} />
      <IssueList issues={row.errors} color="error" />
      <IssueList issues={row.warnings} color="warning" />
      {row.skipReason && (
        <Typography variant="body2">{translate(`roomImport.skipReasons.${row.skipReason}`)}</Typography>
      )}
      {row.duplicateOf && (
        <>
          <DuplicateNote duplicateOf={row.duplicateOf} />
          <FormControlLabel
            control={<Checkbox slotProps={{ input: { 'aria-label': `${confirmLabel}: ${row.name}` } }} />}
            label={confirmLabel}
            checked={isConfirmed}
            onChange={(event, isChecked) => onConfirm(isChecked)}
          />
        </>
      )}
    </Stack>
  );
}
