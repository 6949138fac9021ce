import { findNextVaccination, splitVisitsByDate } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import { useVaccineFormat } from '../../hooks/useVaccines.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import MonthCalendar from '../MonthCalendar.js';
import DoseNames from './DoseNames.js';
import { getStatusAppearance } from './statusAppearance.js';
import VisitRow from './VisitRow.js';

const getMonth = (date) => date.slice(0, 7);

export default function VisitCalendar({ timeline: { baby, visits } }) {
  const { t, format } = useLocale();
  const { navigate } = useNavigation();
  const { formatTitle } = useVaccineFormat();
  const today = useToday();
  const entries = splitVisitsByDate(visits, today);
  const [month, setMonth] = useState(() => getMonth(findNextVaccination(entries, today)?.date ?? today));

  const monthEntries = entries.filter(({ date }) => getMonth(date) === month);
  const laterEntry = entries.find(({ date }) => getMonth(date) > month);
  const events = Object.fromEntries(
    monthEntries.map((entry) => [entry.date, { ...getStatusAppearance(entry), label: formatTitle(entry) }]),
  );

  function openVisit(date) {
    navigate('Visit', { babyId: baby?.id, visitKey: monthEntries.findLast((entry) => entry.date === date).key });
  }

  return (
    <>
      <Card style={styles.calendar}>
        <MonthCalendar month={month} onMonthChange={setMonth} events={events} onPick={openVisit} />
      </Card>
      {monthEntries.map((entry) => (
        <Card key={`${entry.key}:${entry.date}`} rows>
          <VisitRow baby={baby} visit={entry} />
          <DoseNames doses={entry.doses} visitDate={entry.date} />
        </Card>
      ))}
      {monthEntries.length === 0 && (
        <AppText tone="muted" centered>
          {t('vaccines.emptyMonth')}
        </AppText>
      )}
      {laterEntry && (
        <Button
          kind="plain"
          label={t('vaccines.goToDate', { date: format.date(laterEntry.date) })}
          onPress={() => setMonth(getMonth(laterEntry.date))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: 8 },
});
