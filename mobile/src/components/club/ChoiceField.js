import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../AppText.js';
import ChipGroup from '../ChipGroup.js';

/** A react-hook-form field that selects one chip. */
export default function ChoiceField({ control, name, label, options, hint }) {
  const { field } = useController({ control, name });

  return (
    <View>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
      {hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
