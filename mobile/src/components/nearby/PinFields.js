import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useHasRoomDraft } from '../../hooks/useRoomForm.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import Card from '../Card.js';
import ErrorText from '../ErrorText.js';
import FieldError from '../FieldError.js';
import DistrictField from './DistrictField.js';
import IconLine from './IconLine.js';
import PinPreview from './PinPreview.js';

/** The pin and the district. The pin is preset only from a real position, never from a district's centre. */
export default function PinFields({ form, onPinChange }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { location, RoomMap } = useServices();
  const hasDraft = useHasRoomDraft();
  const { field, fieldState } = useController({ control: form.control, name: 'pin' });
  const pin = field.value;
  const { error } = fieldState;

  const locating = useMutation({
    async mutationFn() {
      const previousPin = form.getValues('pin');
      const position = await location.current();
      // A position can take 10 seconds, and must not replace a pin that was placed on the map meanwhile.
      if (form.getValues('pin')?.lat === previousPin?.lat) onPinChange(position);
    },
  });

  const presetPin = useEffectEvent(async () => {
    if (hasDraft && pin) return;
    onPinChange(null);
    if ((await location.permission()) === 'granted') locating.mutate();
  });
  useEffect(() => {
    presetPin();
  }, []);

  return (
    <Card title={t('addRoom.where')}>
      {pin && RoomMap && <PinPreview pin={pin} />}
      <IconLine
        icon={pin ? 'map-marker-check' : 'map-marker-question'}
        tone={pin ? 'green' : 'muted'}
        text={t(pin ? 'addRoom.pinPlaced' : 'addRoom.pinMissing')}
      />
      <ButtonRow>
        <Button
          kind="tonal"
          icon="crosshairs-gps"
          label={t('addRoom.useLocation')}
          busy={locating.isPending}
          onPress={() => locating.mutate()}
        />
        {RoomMap && (
          <Button
            kind="tonal"
            icon="map-outline"
            label={t('addRoom.useMap')}
            onPress={() => navigate('RoomPin', { pin })}
          />
        )}
      </ButtonRow>
      <ErrorText text={locating.error && t([`addRoom.locationErrors.${locating.error.code}`, 'errors.internal'])} />
      <FieldError error={error?.lat ?? error?.lng ?? error} />
      {pin && <DistrictField control={form.control} pin={pin} />}
    </Card>
  );
}
