import { parseTypedDate, toTypedDate } from '@botam/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useServices } from '../context/CoreContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { useToday } from '../hooks/useToday.js';
import IconButton from './IconButton.js';
import TextField from './TextField.js';

/** A date that she types or picks. The form holds the text, which the domain's `typedDate` reads. */
export default function DateField({ control, name, min, max, ...props }) {
  const { t } = useLocale();
  const { DatePicker } = useServices();
  const today = useToday();
  const { value, onChange } = useController({ control, name }).field;
  const [picking, setPicking] = useState(false);

  const date = parseTypedDate(value);
  const isAllowed = (day) => day && !(day < min) && !(day > max);

  function open() {
    Keyboard.dismiss();
    setPicking(true);
  }

  function pick(picked) {
    setPicking(false);
    onChange(toTypedDate(picked));
  }

  return (
    <>
      <TextField
        control={control}
        name={name}
        placeholder={t('common.datePattern')}
        inputMode="decimal"
        onLeave={() => date && toTypedDate(date) !== value && onChange(toTypedDate(date))}
        trailing={<IconButton icon="calendar" tone="primary" label={t('common.pickDate')} onPress={open} />}
        {...props}
      />
      {picking && (
        <DatePicker
          title={props.label}
          value={[date, today, min, max].find(isAllowed)}
          min={min}
          max={max}
          onPick={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
