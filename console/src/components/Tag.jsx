import { Chip } from '@mui/material';

/** A status label. `color` is a palette key: primary, secondary, success, warning, error or neutral. */
export default function Tag({ label, color = 'neutral' }) {
  return <Chip size="small" label={label} sx={{ bgcolor: `${color}.tint`, color: `${color}.main`, fontWeight: 700 }} />;
}
