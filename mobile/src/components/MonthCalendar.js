import { addMonths, listWeeksOfMonth } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_SIZE } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useLocale } from '../hooks/useLocale.js';
import { useToday } from '../hooks/useToday.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

const MAX_FONT_SCALE = 1.4;

function useDayStyle(date) {
  const { colors } = useTheme();
  const today = useToday();
  return [styles.day, date === today && { borderColor: colors.primary }];
}

function PickerDay({ date, isSelected, ...props }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const dayStyle = useDayStyle(date);

  return (
    <Touchable
      label={format.fullDate(date)}
      style={[dayStyle, isSelected && { backgroundColor: colors.primary }]}
      {...props}
    >
      <AppText tone={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format.pattern(date, 'd')}
      </AppText>
    </Touchable>
  );
}

function EventDay({ date, event, onPress }) {
  const { format } = useLocale();
  const { colors } = useTheme();
  const dayStyle = useDayStyle(date);
  const dayOfMonth = format.pattern(date, 'd');

  if (!event) {
    return (
      <View aria-hidden style={dayStyle}>
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE}>{dayOfMonth}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      label={`${format.fullDate(date)}, ${event.label}`}
      onPress={onPress}
      style={[dayStyle, { backgroundColor: colors[`${event.tone}Tint`] }]}
    >
      <AppText variant="strong" tone={event.tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {dayOfMonth}
      </AppText>
      <Icon name={event.icon} tone={event.tone} size={14} />
    </Touchable>
  );
}

/**
 * Shows `month` ('YYYY-MM'). By default any day from `min` to `max` can be picked, and `value` is highlighted. With
 * `events`, a map from date to `{ icon, tone, label }`, only those days can. Not react-native-calendars, whose header
 * and days have English accessibility labels, and whose grid alone would add 0.5 MB of bytecode.
 */
export default function MonthCalendar({ month, onMonthChange, value, min, max, events, onPick }) {
  const { t, format } = useLocale();
  const title = format.month(month);
  const weeks = listWeeksOfMonth(month);
  const moveMonth = (offset) => onMonthChange(addMonths(`${month}-01`, offset).slice(0, 7));
  useAnnouncement(title);

  function renderDay(date) {
    const handlePress = () => onPick(date);
    if (events) return <EventDay date={date} event={events[date]} onPress={handlePress} />;
    const isInRange = (!min || date >= min) && (!max || date <= max);
    return <PickerDay date={date} isSelected={date === value} disabled={!isInRange} onPress={handlePress} />;
  }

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
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {format.pattern(date, 'EEEEEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <View key={date} style={styles.cell}>
              {date.startsWith(month) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  week: { flexDirection: 'row', paddingVertical: 1 },
  cell: { flex: 1 },
  day: {
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
