import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Stack, TextField, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

/** A form with one field, which `schema` validates. `onSubmit` receives the parsed value. */
export default function SignInStep({ lead, label, schema, input, submitLabel, isPending, error, onSubmit, children }) {
  const translate = useTranslate();
  const { register, handleSubmit, formState } = useForm({ resolver: zodResolver(z.object({ value: schema })) });
  const fieldError = formState.errors.value;

  return (
    <Stack component="form" spacing={2} noValidate onSubmit={handleSubmit(({ value }) => onSubmit(value))}>
      <Typography color="textSecondary">{lead}</Typography>
      <TextField
        autoFocus
        size="medium"
        label={label}
        error={Boolean(fieldError)}
        helperText={fieldError && translate(`fields.${fieldError.message}`)}
        slotProps={{ htmlInput: { ...input, ...register('value') } }}
      />
      {error && <Alert severity="error">{translate(error.message)}</Alert>}
      <Button type="submit" variant="contained" size="large" loading={isPending}>
        {submitLabel}
      </Button>
      {children}
    </Stack>
  );
}
