import { useController } from 'react-hook-form';
import { View } from 'react-native';
import ChipGroup from '../ChipGroup.js';
import FieldError from './FieldError.js';

/** A ChipGroup bound to a react-hook-form field. `getLabel(value)` returns the label of each of `values`. */
export default function ChipField({ control, name, values, getLabel, icons = {}, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const options = values.map((value) => ({ value, label: getLabel(value), icon: icons[value] }));

  return (
    <View>
      <ChipGroup options={options} value={field.value} onChange={field.onChange} {...props} />
      <FieldError error={fieldState.error} />
    </View>
  );
}
