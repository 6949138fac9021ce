import { MenuItem } from '@mui/material';
import { useTranslate } from 'react-admin';
import { getOptionLabel } from '../labels.js';
import FormTextField from './FormTextField.jsx';

export default function ChoiceInput({ name, label, hint, definition }) {
  const translate = useTranslate();

  return (
    <FormTextField select name={name} label={label} hint={hint}>
      {definition.options.map((option) => (
        <MenuItem key={option} value={option}>
          {getOptionLabel(translate, name, option)}
        </MenuItem>
      ))}
    </FormTextField>
  );
}
