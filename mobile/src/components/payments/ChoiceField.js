import { useController } from 'react-hook-form';
import ChipGroup from '../ChipGroup.js';

/** A react-hook-form field that selects one of `options` with chips. */
export default function ChoiceField({ control, name, label, options }) {
  const { value, onChange } = useController({ control, name }).field;
  return <ChipGroup showLabel label={label} options={options} value={value} onChange={onChange} />;
}
