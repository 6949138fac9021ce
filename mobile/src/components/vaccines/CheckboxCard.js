import { useController } from 'react-hook-form';
import Card from '../Card.js';
import FieldError from '../FieldError.js';
import ToggleRow from '../ToggleRow.js';

/** A form field that holds the ids of the checked `options`, each `{ id, title, subtitle }`. */
export default function CheckboxCard({ control, name, title, options }) {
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
      <FieldError error={fieldState.error} />
    </Card>
  );
}
