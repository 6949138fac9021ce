import { parseOpeningHours } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { describeSchedule } from '../../i18n/roomText.js';
import AppText from '../AppText.js';
import Card from '../Card.js';

/** Shows `hours` by weekday, or as typed when it cannot be parsed. */
export default function HoursCard({ hours }) {
  const { t } = useLocale();
  const schedule = parseOpeningHours(hours);

  return (
    <Card title={t('hours.title')}>
      {schedule ? (
        describeSchedule(schedule, t).map(({ days, times }) => (
          <View key={days} accessible style={styles.row}>
            <AppText tone="muted">{days}</AppText>
            <AppText style={styles.times}>{times}</AppText>
          </View>
        ))
      ) : (
        <AppText tone={hours ? 'text' : 'muted'}>{hours || t('room.notSpecified')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  times: { flexShrink: 1 },
});
