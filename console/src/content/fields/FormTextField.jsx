import { isFieldLocked } from '@botam/domain';
import { InputAdornment, TextField, useForkRef } from '@mui/material';
import { useRecordContext, useResourceContext, useTranslate } from 'react-admin';
import { useController } from 'react-hook-form';

/** A TextField bound to the form value `name`. `errorText` replaces the default message of any validation error. */
export default function FormTextField({ name, hint, unit, errorText, isFlagged = false, inputRef, inputComponent, htmlInput, ...props }) {
  const translate = useTranslate();
  const isLocked = isFieldLocked(useResourceContext(), useRecordContext().status, name);
  const { field, fieldState } = useController({ name });
  const { ref, ...fieldProps } = field;
  const error = fieldState.error && (errorText ?? translate(`fields.${fieldState.error.message}`));
  const endAdornment = unit && <InputAdornment position="end">{unit}</InputAdornment>;

  return (
    <TextField
      {...fieldProps}
      {...props}
      inputRef={useForkRef(ref, inputRef)}
      error={Boolean(error) || isFlagged}
      helperText={[error, hint].filter(Boolean).join('. ')}
      slotProps={{ htmlInput, input: { inputComponent, endAdornment, readOnly: isLocked, sx: isLocked ? styles.locked : undefined } }}
    />
  );
}

const styles = { locked: { color: 'text.secondary', '& fieldset': { borderStyle: 'dashed' } } };
