import { districtLabel } from '@botam/domain';
import { formatHoursText } from '@botam/domain/roomImport/index.js';
import { useLocaleState, useTranslate } from 'react-admin';
import MapLink from '../components/MapLink.jsx';
import SecondaryText from '../components/SecondaryText.jsx';
import { joinParts } from '../format.js';

/** Shows every field of an import row as it will be stored. */
export default function PreviewRoom({ row: { name, room, isDistrictEstimated } }) {
  const translate = useTranslate();
  const [language] = useLocaleState();

  return (
    <>
      <strong>{name || translate('roomImport.unnamed')}</strong>
      {room && (
        <SecondaryText>
          <div>
            {districtLabel(room.districtId, language)}{' '}
            {isDistrictEstimated && translate('roomImport.districtEstimated')}
            {' · '}
            <MapLink position={room} />
          </div>
          <div>{joinParts(translate(`rooms.placeTypes.${room.placeType}`), room.address, room.directions)}</div>
          <div>
            {joinParts(
              formatHoursText(room.hours, language),
              translate(`rooms.accessTypes.${room.access}`),
              ...room.amenities.map((amenity) => translate(`rooms.fields.${amenity}`)),
            )}
          </div>
        </SecondaryText>
      )}
    </>
  );
}
