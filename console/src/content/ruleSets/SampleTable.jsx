import { Box, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import Mark from '../../components/Mark.jsx';
import { formatNumber } from '../labels.js';

const formatAmount = (amount) => (amount === null ? '—' : formatNumber(amount));

function NewAmount({ before, after }) {
  if (before === after || before === null) return formatAmount(after);

  const isHigher = after > before;
  return <Mark color={isHigher ? 'success' : 'error'}>{`${isHigher ? '↑' : '↓'} ${formatAmount(after)}`}</Mark>;
}

/** One sample mother's payments without and with the rule set. */
export default function SampleTable({ name, payments }) {
  const translate = useTranslate();

  return (
    <Box component="table" sx={styles.table}>
      <Typography component="caption" variant="body2" sx={{ textAlign: 'left', fontWeight: 700 }}>
        {translate(`ruleSets.samples.${name}`)}
      </Typography>
      <Box component="thead" sx={{ color: 'text.secondary' }}>
        <tr>
          <th scope="col">{translate('ruleSets.payment')}</th>
          <th scope="col">{translate('ruleSets.before')}</th>
          <th scope="col">{translate('ruleSets.after')}</th>
        </tr>
      </Box>
      <tbody>
        {payments.map(({ kind, before, after }) => (
          <tr key={kind}>
            <th scope="row">{translate(`ruleSets.payments.${kind}`)}</th>
            <td>{formatAmount(before)}</td>
            <td>
              <NewAmount before={before} after={after} />
            </td>
          </tr>
        ))}
      </tbody>
    </Box>
  );
}

const styles = {
  table: {
    typography: 'body2',
    borderCollapse: 'collapse',
    '& tr > *': { px: 0, py: 0.5, fontWeight: 400, textAlign: 'left', borderBottom: 1, borderColor: 'divider' },
    '& tr > * + *': { width: '27%', pl: 1, textAlign: 'right', whiteSpace: 'nowrap' },
  },
};
