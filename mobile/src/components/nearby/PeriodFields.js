import { ALL_WEEKDAYS, formatMinutesOfDay, MAX_OPENING_PERIODS, parseTypedTime } from '@botam/domain';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLargeText } from '../../hooks/useLargeText.js';
import { useLocale } from '../../hooks/useLocale.js';
import Button from '../Button.js';
import ChipField from '../ChipField.js';
import TextField from '../TextField.js';

/** The weekdays and times of each opening period. */
export default function PeriodFields({ form }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const { fields: periods, append, remove } = useFieldArray({ control: form.control, name: 'hours.periods' });

  // The number pad has no colon, so "930" is shown as "09:30" once the field loses focus.
  function normalizeTime(name) {
    const minutes = parseTypedTime(form.getValues(name) ?? '');
    if (minutes !== null) form.setValue(name, formatMinutesOfDay(minutes));
  }

  const renderTimeField = (name, label) => (
    <View style={!isLargeText && styles.time}>
      <TextField
        control={form.control}
        name={name}
        label={label}
        placeholder={t('hours.timePattern')}
        inputMode="numeric"
        selectTextOnFocus
        onLeave={() => normalizeTime(name)}
      />
    </View>
  );

  return (
    <>
      {periods.map(({ id }, index) => (
        <View key={id} style={[styles.period, { borderColor: colors.line }]}>
          <ChipField
            control={form.control}
            name={`hours.periods.${index}.weekdays`}
            label={t('hours.days')}
            showLabel={false}
            options={ALL_WEEKDAYS.map((value) => ({ value, label: t(`hours.weekdays.${value}`) }))}
          />
          <View style={[styles.times, !isLargeText && styles.timesInRow]}>
            {renderTimeField(`hours.periods.${index}.opens`, t('hours.opens'))}
            {renderTimeField(`hours.periods.${index}.closes`, t('hours.closes'))}
          </View>
          {periods.length > 1 && (
            <Button kind="plain" tone="rose" label={t('hours.removePeriod')} onPress={() => remove(index)} />
          )}
        </View>
      ))}
      {periods.length < MAX_OPENING_PERIODS && (
        <Button
          kind="plain"
          icon="plus"
          label={t('hours.addPeriod')}
          onPress={() => append({ weekdays: [], opens: '', closes: '' }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  period: { gap: 8, paddingTop: 8, borderTopWidth: 1 },
  times: { gap: 8 },
  timesInRow: { flexDirection: 'row' },
  time: { flex: 1 },
});
