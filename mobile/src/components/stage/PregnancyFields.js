import { addDays, MAX_OVERDUE_DAYS, parseTypedDate, pregnancyStage, TERM_DAYS } from '@botam/domain';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import Card from '../Card.js';
import DateField from '../DateField.js';

export default function PregnancyFields({ control }) {
  const { t, format } = useLocale();
  const today = useToday();
  const dueDate = parseTypedDate(useWatch({ control, name: 'dueDate' }));
  const { clinicCount, outdated } = dueDate ? pregnancyStage(dueDate, today) : {};

  return (
    <Card>
      <DateField
        control={control}
        name="dueDate"
        label={t('stage.dueDate')}
        hint={clinicCount && !outdated ? t('stage.nowAlong', { span: format.span(clinicCount) }) : undefined}
        min={addDays(today, -MAX_OVERDUE_DAYS)}
        max={addDays(today, TERM_DAYS)}
      />
    </Card>
  );
}
