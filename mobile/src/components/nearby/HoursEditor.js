import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import ChipField from '../ChipField.js';
import PeriodFields from './PeriodFields.js';

const MODES = ['weekly', 'always', 'unknown'];

/** Edits the form's `hours` (see `hoursEditorField`). */
export default function HoursEditor({ form }) {
  const { t } = useLocale();
  const mode = useWatch({ control: form.control, name: 'hours.mode' });

  return (
    <Card title={t('hours.title')}>
      <ChipField
        control={form.control}
        name="hours.mode"
        label={t('hours.title')}
        showLabel={false}
        options={MODES.map((value) => ({ value, label: t(`hours.${value}`) }))}
      />
      {mode === 'weekly' && <PeriodFields form={form} />}
    </Card>
  );
}
