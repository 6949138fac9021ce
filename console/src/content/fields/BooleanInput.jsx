import { Checkbox, FormControlLabel, FormHelperText } from '@mui/material';
import { useController } from 'react-hook-form';

export default function BooleanInput({ name, label, hint }) {
  const { value, onChange } = useController({ name }).field;

  return (
    <>
      <FormControlLabel control={<Checkbox />} label={label} checked={value} onChange={onChange} />
      <FormHelperText sx={{ mt: 0 }}>{hint}</FormHelperText>
    </>
  );
}
