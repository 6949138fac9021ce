import { districtLabel, listRoomDistricts } from '@botam/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import FieldError from '../FieldError.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import ToggleRow from '../ToggleRow.js';

/** Offers the districts near `pin` and preselects none: downtown, the nearest centre is often the wrong district's. */
export default function DistrictField({ control, pin }) {
  const { t, language } = useLocale();
  const { field, fieldState } = useController({ control, name: 'districtId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(districtId) {
    setIsSheetOpen(false);
    field.onChange(districtId);
  }

  return (
    <View>
      <Row
        icon="map-marker-radius"
        title={t(field.value ? 'addRoom.fields.districtId' : 'nearby.selectDistrict')}
        subtitle={field.value && districtLabel(field.value, language)}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError error={fieldState.error} />
      {isSheetOpen && (
        <Sheet title={t('nearby.selectDistrict')} onDismiss={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('addRoom.fields.districtId')}>
            {listRoomDistricts(pin).map(({ id }) => (
              <ToggleRow
                key={id}
                role="radio"
                title={districtLabel(id, language)}
                checked={id === field.value}
                onChange={() => handleSelect(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
