import {
  AMENITIES,
  PLACE_TYPES,
  ROOM_ACCESS_TYPES,
  ROOM_ADDRESS_MAX,
  ROOM_DIRECTIONS_MAX,
  ROOM_NAME_MAX,
} from '@botam/domain';
import { useEffect, useEffectEvent } from 'react';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import ChipField from '../../components/ChipField.js';
import ErrorText from '../../components/ErrorText.js';
import IconButton from '../../components/IconButton.js';
import BanNote from '../../components/moderation/BanNote.js';
import HoursEditor from '../../components/nearby/HoursEditor.js';
import PhotosField from '../../components/nearby/PhotosField.js';
import PinFields from '../../components/nearby/PinFields.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { AMENITY_ICONS } from '../../constants/rooms.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useHasRoomDraft, useRoomForm } from '../../hooks/useRoomForm.js';

/** RoomPinScreen returns its result in `route.params.pin`. */
export default function AddRoomScreen({ navigation, route }) {
  const { t } = useLocale();
  const { confirm, toast } = useFeedback();
  const { banned } = useProfile();
  const hasDraft = useHasRoomDraft();
  const { form, setPin, submitRoom, discardDraft } = useRoomForm(() => {
    toast(t('addRoom.thanks'));
    navigation.popTo('MyRooms');
  });

  const placedPin = route.params?.pin;
  const applyPin = useEffectEvent(setPin);
  useEffect(() => {
    if (placedPin) applyPin(placedPin);
  }, [placedPin]);

  async function handleDiscard() {
    if (!(await confirm({ title: t('addRoom.discardTitle'), yes: t('common.delete'), destructive: true }))) return;
    await discardDraft();
    navigation.goBack();
  }

  const buildOptions = (values, keyPrefix, icons = {}) =>
    values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`), icon: icons[value] }));
  const getFieldProps = (name) => ({ control: form.control, name, label: t(`addRoom.fields.${name}`) });
  const getTextProps = (name, limit) => ({ ...getFieldProps(name), limit, placeholder: t(`addRoom.examples.${name}`) });
  // The form is several screens long, so the footer names the invalid fields.
  const invalidFields = Object.keys(form.formState.errors).map((name) => t(`addRoom.fields.${name}`).toLowerCase());

  return (
    <Screen
      title={t('addRoom.title')}
      actions={hasDraft && <IconButton icon="trash-can-outline" label={t('addRoom.discard')} onPress={handleDiscard} />}
      footer={
        <>
          <ErrorText
            text={invalidFields.length > 0 && t('addRoom.checkFields', { fields: invalidFields.join(', ') })}
          />
          <Button label={t('addRoom.submit')} disabled={banned} onPress={submitRoom} />
        </>
      }
    >
      <BanNote />
      <PinFields form={form} onPinChange={setPin} />
      <Card title={t('addRoom.about')}>
        <TextField {...getTextProps('name', ROOM_NAME_MAX)} />
        <ChipField {...getFieldProps('placeType')} options={buildOptions(PLACE_TYPES, 'room.placeTypes')} />
        <TextField {...getTextProps('address', ROOM_ADDRESS_MAX)} hint={t('common.optional')} />
        <TextField {...getTextProps('directions', ROOM_DIRECTIONS_MAX)} hint={t('common.optional')} />
        <ChipField {...getFieldProps('access')} options={buildOptions(ROOM_ACCESS_TYPES, 'room.access')} />
      </Card>
      <Card title={t('room.amenitiesTitle')}>
        <ChipField
          {...getFieldProps('amenities')}
          showLabel={false}
          options={buildOptions(AMENITIES, 'room.amenities', AMENITY_ICONS)}
        />
      </Card>
      <HoursEditor form={form} />
      <PhotosField form={form} />
    </Screen>
  );
}
