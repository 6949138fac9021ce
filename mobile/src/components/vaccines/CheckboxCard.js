import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../Card.js';
import ErrorText from '../ErrorText.js';
import ToggleRow from '../ToggleRow.js';

/** A form field that holds the ids of the checked `options`, each `{ id, title, subtitle }`. */
export default function CheckboxCard({ control, name, title, options }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  function setChecked(id, isChecked) {
    field.onChange(isChecked ? [...field.value, id] : field.value.filter((otherId) => otherId !== id));
  }

  return (
    <Card rows title={title}>
      {options.map(({ id, ...labels }) => (
        <ToggleRow
          key={id}
          {...labels}
          role="checkbox"
          checked={field.value.includes(id)}
          onChange={(isChecked) => setChecked(id, isChecked)}
        />
      ))}
      <ErrorText text={fieldState.error && t(`fields.${fieldState.error.message}`)} />
    </Card>
  );
}
