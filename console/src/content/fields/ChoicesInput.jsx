import { Checkbox, FormControlLabel, FormGroup } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useController } from 'react-hook-form';
import { getOptionLabel } from '../labels.js';
import Fieldset from './Fieldset.jsx';

export default function ChoicesInput({ name, label, definition }) {
  const translate = useTranslate();
  const { value: selected, onChange } = useController({ name }).field;

  function handleChange(option, isChecked) {
    onChange(isChecked ? [...selected, option] : selected.filter((other) => other !== option));
  }

  return (
    <Fieldset label={label}>
      <FormGroup row sx={{ mt: -1.5 }}>
        {definition.options.map((option) => (
          <FormControlLabel
            key={option}
            control={<Checkbox />}
            label={getOptionLabel(translate, name, option)}
            checked={selected.includes(option)}
            onChange={(event) => handleChange(option, event.target.checked)}
          />
        ))}
      </FormGroup>
    </Fieldset>
  );
}
