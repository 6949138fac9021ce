import { fromLocalDate, toLocalDate } from '@botam/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import Button from '../src/components/Button.js';
import Sheet from '../src/components/Sheet.js';
import { useLocale } from '../src/hooks/useLocale.js';

const rangeOf = ({ min, max }) => ({ minimumDate: min && toLocalDate(min), maximumDate: max && toLocalDate(max) });

// The library's component would open Android's dialog anew at each render, and forget the day that she had tapped.
function AndroidDatePicker({ value, onPick, onDismiss, ...range }) {
  const { t } = useLocale();
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...rangeOf(range),
      value: toLocalDate(value),
      firstDayOfWeek: 1,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (event, date) => onPick(fromLocalDate(date)),
      onDismiss,
    }),
  );

  useEffect(() => {
    open();
  }, []);
  return null;
}

function IosDatePicker({ title, value, onPick, onDismiss, ...range }) {
  const { t, language } = useLocale();
  const { colors, dark } = useTheme();
  const [shown, setShown] = useState(() => toLocalDate(value));

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        {...rangeOf(range)}
        value={shown}
        display="inline"
        locale={`${language}-KZ`}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, date) => setShown(date)}
      />
      <Button label={t('common.done')} onPress={() => onPick(fromLocalDate(shown))} />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
