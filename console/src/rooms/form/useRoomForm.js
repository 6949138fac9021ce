import { formatHoursText, roomCorrectionFormSchema } from '@botam/domain/roomImport/index.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocaleState, useNotify, useWarnWhenUnsavedChanges } from 'react-admin';
import { useForm } from 'react-hook-form';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { formatPosition } from '../format.js';

function buildFormValues(room, language) {
  const { name, placeType, districtId, address, directions, access, amenities, version } = room;
  const typedFields = { position: formatPosition(room), hours: formatHoursText(room.hours, language) };
  return { name, placeType, districtId, address, directions, access, amenities, version, ...typedFields };
}

/** Returns the form's `control`, its submit handler, and the `correction` mutation. */
export function useRoomForm(room) {
  const notify = useNotify();
  const [language] = useLocaleState();
  const form = useForm({
    resolver: zodResolver(roomCorrectionFormSchema),
    defaultValues: buildFormValues(room, language),
    mode: 'onTouched',
  });

  function handleError({ details }) {
    // Any reset clears `isSubmitSuccessful`, which restores the warning on leaving. After an edit conflict it also takes
    // the colleague's version, and their values for the fields that this editor has not changed.
    const values = details.current ? buildFormValues(details.current, language) : form.formState.defaultValues;
    form.reset(values, { keepDirtyValues: true });
  }

  const correction = useApiMutation((values) => api.put(`/console/rooms/${room.id}`, values), {
    onSuccess: () => notify('rooms.edit.done', { type: 'success' }),
    onError: handleError,
  });
  useWarnWhenUnsavedChanges(true, undefined, form.control);

  return { control: form.control, correction, handleSubmit: form.handleSubmit((values) => correction.mutate(values)) };
}
