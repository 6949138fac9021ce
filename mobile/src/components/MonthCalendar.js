import { addDays, addMonths } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_SIZE } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useLocale } from '../hooks/useLocale.js';
import { useToday } from '../hooks/useToday.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

const A_MONDAY = '2024-01-01';
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6].map((day) => addDays(A_MONDAY, day));
const TRANSPARENT_THEME = { calendarBackground: 'transparent' };
const MAX_FONT_SCALE = 1.4;
const NoHeader = () => null;

function useDayStyle({ dateString }) {
  const { colors } = useTheme();
  const today = useToday();
  return [styles.day, dateString === today && { borderColor: colors.primary }];
}

function PickerDay({ date, state, marking, onPress }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const dayStyle = useDayStyle(date);

  return (
    <Touchable
      label={format.fullDate(date.dateString)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[dayStyle, marking?.selected && { backgroundColor: colors.primary }]}
    >
      <AppText tone={marking?.selected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date.day}
      </AppText>
    </Touchable>
  );
}

function EventDay({ date, marking: event, onPress }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const dayStyle = useDayStyle(date);

  if (!event) {
    return (
      <View aria-hidden style={dayStyle}>
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE}>{date.day}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      label={`${format.fullDate(date.dateString)}, ${event.label}`}
      onPress={() => onPress(date)}
      style={[dayStyle, { backgroundColor: colors[`${event.tone}Tint`] }]}
    >
      <AppText variant="strong" tone={event.tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date.day}
      </AppText>
      <Icon name={event.icon} tone={event.tone} size={14} />
    </Touchable>
  );
}

/**
 * Shows `month` ('YYYY-MM'). By default any day from `min` to `max` can be picked, and `value` is highlighted. With
 * `events`, a map from date to `{ icon, tone, label }`, only those days can. The header and the days are custom,
 * because the library's own have English accessibility labels.
 */
export default function MonthCalendar({ month, onMonthChange, value, min, max, events, onPick }) {
  const { t, format } = useLocale();
  const firstDate = `${month}-01`;
  const title = format.month(month);
  const moveMonth = (offset) => onMonthChange(addMonths(firstDate, offset).slice(0, 7));
  useAnnouncement(title);

  return (
    <View>
      <View style={styles.row}>
        <IconButton icon="chevron-left" label={t('common.previousMonth')} onPress={() => moveMonth(-1)} />
        <AppText variant="subheading" centered style={styles.cell}>
          {title}
        </AppText>
        <IconButton icon="chevron-right" label={t('common.nextMonth')} onPress={() => moveMonth(1)} />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((day) => (
          <AppText
            key={day}
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {format.pattern(day, 'EEEEEE')}
          </AppText>
        ))}
      </View>
      <Calendar
        key={month}
        initialDate={firstDate}
        minDate={min}
        maxDate={max}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={events ? EventDay : PickerDay}
        markedDates={events ?? { [value]: { selected: true } }}
        onDayPress={({ dateString }) => onPick(dateString)}
        theme={TRANSPARENT_THEME}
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
    minHeight: TOUCH_SIZE,
    marginVertical: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
