import { districtLabel } from '@botam/domain';
import { useState } from 'react';
import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import DistrictPicker from '../DistrictPicker.js';
import Note from '../Note.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

/** Explains why there is no position, and selects the district to list instead. */
export default function DistrictBar({ locationErrorCode, districtId, onSelect, onRetry }) {
  const { t, language } = useLocale();
  const { openSettings } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDenied = locationErrorCode === 'location_denied';

  function handleSelect(id) {
    setIsPickerOpen(false);
    onSelect(id);
  }

  return (
    <>
      <Note
        icon="map-marker-off-outline"
        tone="primary"
        text={t(isDenied ? 'nearby.locationDenied' : 'nearby.locationUnavailable')}
        action={t(isDenied ? 'nearby.openSettings' : 'common.retry')}
        onPress={isDenied ? openSettings : onRetry}
      />
      <Card rows>
        <Row
          icon="map-marker-radius"
          title={districtId ? districtLabel(districtId, language) : t('nearby.selectDistrict')}
          subtitle={t(districtId ? 'nearby.changeDistrict' : 'nearby.selectDistrictHint')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      {isPickerOpen && (
        <Sheet title={t('nearby.selectDistrict')} onDismiss={() => setIsPickerOpen(false)}>
          <DistrictPicker value={districtId} onChange={handleSelect} />
        </Sheet>
      )}
    </>
  );
}
