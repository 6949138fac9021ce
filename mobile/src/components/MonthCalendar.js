import { addDays, addMonths } from '@botam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import { useToday } from '../hooks/useToday.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

const A_MONDAY = '2024-01-01';
const WEEK = [0, 1, 2, 3, 4, 5, 6].map((day) => addDays(A_MONDAY, day));
const CLEAR = { calendarBackground: 'transparent' };
const NoHeader = () => null;

function Day({ date, state, marking, onPress }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const isToday = date.dateString === useToday();

  return (
    <Touchable
      label={format.fullDate(date.dateString)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[
        styles.day,
        isToday && { borderColor: colors.primary },
        marking?.selected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText tone={marking?.selected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {date.day}
      </AppText>
    </Touchable>
  );
}

/** A month to pick a day in. The header and the days are ours, as the library's own speak English to a screen reader. */
export default function MonthCalendar({ value, min, max, onPick }) {
  const { t, format } = useLocale();
  const [month, setMonth] = useState(`${value.slice(0, 7)}-01`);

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="subheading" centered style={styles.cell}>
          {format.month(month)}
        </AppText>
        <IconButton icon="chevron-right" label={t('common.nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEK.map((day) => (
          <AppText key={day} variant="caption" tone="muted" centered maxFontSizeMultiplier={1.4} style={styles.cell}>
            {format.pattern(day, 'EEEEEE')}
          </AppText>
        ))}
      </View>
      <Calendar
        key={month}
        initialDate={month}
        minDate={min}
        maxDate={max}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={Day}
        markedDates={{ [value]: { selected: true } }}
        onDayPress={({ dateString }) => onPick(dateString)}
        theme={CLEAR}
        style={styles.grid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: {
    alignSelf: 'stretch',
    minWidth: 0,
    marginVertical: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
