import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../AppText.js';
import ChipGroup from '../ChipGroup.js';

/** A react-hook-form field that selects one of `options` with chips. */
export default function ChoiceField({ control, name, label, options }) {
  const { value, onChange } = useController({ control, name }).field;

  return (
    <View>
      <AppText variant="caption" tone="muted" aria-hidden>
        {label}
      </AppText>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}
