import { parseOpeningHours } from '@botam/domain';
import { formatHoursText, normalizeTypedHours } from '@botam/domain/roomImport/index.js';
import { useLocaleState, useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import RoomTextField from '../components/RoomTextField.jsx';

function getHintKey(hours) {
  if (!hours) return 'rooms.edit.hoursExample';
  return parseOpeningHours(hours) ? 'rooms.edit.hoursParsed' : 'rooms.edit.hoursUnknown';
}

/** Free text, with a hint that shows how the app will read it. */
export default function HoursField({ control }) {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const hours = normalizeTypedHours(useWatch({ control, name: 'hours' }).trim());
  const hint = translate(getHintKey(hours), { hours: formatHoursText(hours, language) });

  return <RoomTextField control={control} name="hours" helperText={hint} />;
}
