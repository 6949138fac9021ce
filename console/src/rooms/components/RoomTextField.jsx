import { MenuItem, TextField } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useController } from 'react-hook-form';

/** A field labelled `rooms.fields.<name>`. With `options` (`{ value, label }`) it is a select. */
export default function RoomTextField({ control, name, options, helperText, ...textFieldProps }) {
  const translate = useTranslate();
  const { field, fieldState } = useController({ control, name });
  const { ref, ...inputProps } = field;

  return (
    <TextField
      {...inputProps}
      {...textFieldProps}
      inputRef={ref}
      select={Boolean(options)}
      label={translate(`rooms.fields.${name}`)}
      error={fieldState.invalid}
      helperText={fieldState.error ? translate(`fields.${fieldState.error.message}`) : helperText}
    >
      {options?.map(({ value, label }) => (
        <MenuItem key={value} value={value}>
          {label}
        </MenuItem>
      ))}
    </TextField>
  );
}
