import { signOffSchema, typedDate } from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogContentText, DialogTitle, Stack } from '@mui/material';
import { useTranslate } from 'react-admin';
import { FormProvider } from 'react-hook-form';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { useBackedUpForm } from '../../drafts/useBackedUpForm.js';
import BilingualInput from '../fields/BilingualInput.jsx';
import FormTextField from '../fields/FormTextField.jsx';

const FORM_OPTIONS = {
  resolver: zodResolver(signOffSchema.extend({ date: typedDate })),
  defaultValues: { reviewer: '', credential: { kk: '', ru: '' }, date: '' },
};

/** Records a sign-off for `version` of the recipe. */
export default function SignOffDialog({ id, version, onClose }) {
  const translate = useTranslate();
  const { form, removeLocalDraft } = useBackedUpForm({ ...FORM_OPTIONS, route: `/recipes/${id}/sign-off`, kind: 'dialog' });
  const requestError = form.formState.errors.root;

  function handleSigned() {
    removeLocalDraft();
    onClose();
  }

  function handleError(error) {
    const dateCode = error.details.fields?.['signOff.date'];
    if (dateCode) form.setError('date', { message: dateCode }, { shouldFocus: true });
    else form.setError('root', { message: error.message });
  }

  const signing = useApiMutation((signOff) => api.post(`/console/recipes/${id}/sign-off`, { version, signOff }), {
    onSuccess: handleSigned,
    onError: handleError,
  });

  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>{translate('signOff.title')}</DialogTitle>
      <form noValidate onSubmit={form.handleSubmit((signOff) => signing.mutate(signOff))}>
        <DialogContent sx={{ pt: 0 }}>
          <Stack spacing={3}>
            <DialogContentText>{translate('signOff.lead')}</DialogContentText>
            <FormProvider {...form}>
              <FormTextField autoFocus name="reviewer" label={translate('signOff.reviewer')} />
              <BilingualInput name="credential" label={translate('signOff.credential')} />
              <FormTextField name="date" label={translate('signOff.date')} placeholder={translate('signOff.dateFormat')} />
            </FormProvider>
            {requestError && <Alert severity="error">{translate(requestError.message)}</Alert>}
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>{translate('ra.action.cancel')}</Button>
          <Button type="submit" variant="contained" loading={signing.isPending}>
            {translate('signOff.submit')}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
