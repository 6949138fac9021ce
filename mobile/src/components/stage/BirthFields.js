import { addDays, FIRST_YEAR_DAYS, MAX_BABIES } from '@botam/domain';
import { Controller, useFieldArray } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import Button from '../Button.js';
import Card from '../Card.js';
import ChipGroup from '../ChipGroup.js';
import DateField from '../DateField.js';
import TextField from '../TextField.js';

export const NEW_BABY = { name: '', sex: 'unset' };

/** The first `kept` babies cannot be taken off the list: they are stored already. */
export default function BirthFields({ control, kept = 1 }) {
  const { t } = useLocale();
  const today = useToday();
  const { fields: babies, append, remove } = useFieldArray({ control, name: 'babies' });
  const sexes = ['f', 'm'].map((value) => ({ value, label: t(`stage.sexes.${value}`) }));

  return (
    <>
      <Card>
        <DateField
          control={control}
          name="birthDate"
          label={t('stage.birthDate')}
          min={addDays(today, -FIRST_YEAR_DAYS)}
          max={today}
        />
      </Card>
      {babies.map(({ id }, index) => (
        <Card key={id} title={babies.length > 1 ? t('stage.babyNumber', { number: index + 1 }) : null}>
          <TextField
            control={control}
            name={`babies.${index}.name`}
            label={t('stage.babyName')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <Controller
            control={control}
            name={`babies.${index}.sex`}
            render={({ field: { value, onChange } }) => (
              <ChipGroup
                label={t('stage.sex')}
                showLabel
                options={sexes}
                value={value}
                onChange={(sex) => onChange(sex === value ? 'unset' : sex)}
              />
            )}
          />
          {index >= kept && (
            <Button kind="plain" tone="rose" label={t('stage.removeBaby')} onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      {babies.length < MAX_BABIES && (
        <Button kind="plain" icon="plus" label={t('stage.addBaby')} onPress={() => append(NEW_BABY)} />
      )}
      <Card>
        <DateField control={control} name="dueDate" label={t('stage.dueDate')} hint={t('stage.dueDateAfterBirth')} />
      </Card>
    </>
  );
}
