import { getPostponementRange } from '@botam/domain';
import { useController } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ChipGroup from '../ChipGroup.js';
import DateField from '../DateField.js';

/** The `state` field of the mark form, with the date field that the chosen state takes. */
export default function MarkStateCard({ control, baby, doses }) {
  const { t } = useLocale();
  const today = useToday();
  const { value: state, onChange } = useController({ control, name: 'state' }).field;
  const states = doses.some(({ isMarked }) => isMarked) ? ['given', 'postponed', 'due'] : ['given', 'postponed'];

  return (
    <Card>
      <ChipGroup
        label={t('vaccines.form.state')}
        options={states.map((value) => ({ value, label: t(`vaccines.form.states.${value}`) }))}
        value={state}
        onChange={onChange}
      />
      {state === 'given' && (
        <DateField
          control={control}
          name="givenOn"
          label={t('vaccines.form.givenOn')}
          min={baby.birthDate}
          max={today}
        />
      )}
      {state === 'postponed' && (
        <DateField
          control={control}
          name="postponedTo"
          label={t('vaccines.form.postponedTo')}
          hint={t('vaccines.form.postponedHint')}
          {...getPostponementRange(doses, today)}
        />
      )}
      {state === 'due' && <AppText tone="muted">{t('vaccines.form.dueHint')}</AppText>}
    </Card>
  );
}
