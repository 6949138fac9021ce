import { formatHoursText, roomCorrectionFormSchema } from '@botam/domain/roomImport/index.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocaleState, useNotify } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { useBackedUpForm } from '../../drafts/useBackedUpForm.js';
import { formatPosition } from '../format.js';
import { getRoomEditPath } from '../paths.js';

function buildFormValues(room, language) {
  const { name, placeType, districtId, address, directions, access, amenities, version } = room;
  const typedFields = { position: formatPosition(room), hours: formatHoursText(room.hours, language) };
  return { name, placeType, districtId, address, directions, access, amenities, version, ...typedFields };
}

/** The state of the form that corrects `room`. `correction` is the mutation that `handleSubmit` starts. */
export function useRoomForm(room) {
  const notify = useNotify();
  const [language] = useLocaleState();
  const { form, removeLocalDraft } = useBackedUpForm({
    route: getRoomEditPath(room.id),
    kind: 'rooms',
    resolver: zodResolver(roomCorrectionFormSchema),
    defaultValues: buildFormValues(room, language),
    mode: 'onTouched',
  });

  function handleSaved() {
    removeLocalDraft();
    notify('rooms.edit.done', { type: 'success' });
  }

  /** After an edit conflict, takes the colleague's version, and their values for the fields that are not dirty. */
  function handleError({ details }) {
    if (details.current) form.reset(buildFormValues(details.current, language), { keepDirtyValues: true });
  }

  const correction = useApiMutation((values) => api.put(`/console/rooms/${room.id}`, values), {
    onSuccess: handleSaved,
    onError: handleError,
  });

  return {
    control: form.control,
    hasChanges: form.formState.isDirty,
    correction,
    removeLocalDraft,
    handleSubmit: form.handleSubmit((values) => correction.mutate(values)),
  };
}
