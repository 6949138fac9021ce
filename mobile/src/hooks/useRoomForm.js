import { findDuplicateRoom, listRoomDistricts, roomFormSchema, roundPosition } from '@botam/domain';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from '../context/CoreContext.js';
import { useFeedback } from '../context/FeedbackContext.js';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';
import { useDraftForm } from './useDraftForm.js';
import { useLocale } from './useLocale.js';
import { useRoomSearch } from './useRoomQueries.js';

const DRAFT_KEY = 'room';

const DEFAULT_VALUES = {
  pin: null,
  districtId: null,
  name: '',
  placeType: null,
  address: '',
  directions: '',
  access: 'free',
  amenities: [],
  hours: { mode: 'unknown', periods: [{ weekdays: [0, 1, 2, 3, 4, 5, 6], opens: '', closes: '' }] },
  photoKeys: [],
};

/** A draft that holds only the preset pin does not count. */
export const useHasRoomDraft = () =>
  useStore(useAccount().drafts, ({ [DRAFT_KEY]: draft }) => Boolean(draft?.name || draft?.photoKeys.length));

/** The Add room form and its actions. `onQueued` runs once the room and its photos are in the outbox. */
export function useRoomForm(onQueued) {
  const { t } = useLocale();
  const { newId, photoStore } = useServices();
  const { confirm } = useFeedback();
  const { outbox } = useAccount();
  const attempt = useAttempt();
  const { form, dropDraft } = useDraftForm(DRAFT_KEY, roomFormSchema, DEFAULT_VALUES);
  const pin = useWatch({ control: form.control, name: 'pin' });
  const neighbours = useRoomSearch(pin ? roundPosition(pin) : null).data?.items ?? [];

  function setPin(position) {
    form.setValue('pin', position, { shouldValidate: position !== null });
    const districtId = form.getValues('districtId');
    if (!position || !listRoomDistricts(position).some(({ id }) => id === districtId))
      form.setValue('districtId', null);
  }

  async function queueRoom({ room, photoKeys }) {
    // When `neighbours` has not loaded, the server refuses a duplicate and the outbox asks the same question.
    const duplicate = findDuplicateRoom(neighbours, room);
    if (duplicate) {
      const isConfirmed = await confirm({
        title: t('addRoom.duplicateTitle'),
        text: t('addRoom.duplicateText', { name: duplicate.name }),
        yes: t('remedies.room_duplicate'),
      });
      if (!isConfirmed) return;
    }

    const roomId = newId();
    const entryId = await outbox.add('room', { ...room, roomId, confirmedNotDuplicate: Boolean(duplicate) });
    await dropDraft();
    for (const photoKey of photoKeys) {
      await attempt(() => outbox.add('photo', { roomId, roomName: room.name, photoKey }, { dependsOn: entryId }));
    }
    onQueued();
  }

  async function discardDraft() {
    await dropDraft();
    await Promise.all(form.getValues('photoKeys').map(photoStore.removePhoto));
  }

  return { form, setPin, discardDraft, submitRoom: form.handleSubmit((values) => attempt(() => queueRoom(values))) };
}
