import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from './AppText.js';
import ChipGroup from './ChipGroup.js';
import FieldError from './FieldError.js';

/** A ChipGroup bound to a react-hook-form field, with its label above and its error and `hint` below. */
export default function ChipField({ control, name, hint, ...props }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <View>
      <ChipGroup showLabel value={field.value} onChange={field.onChange} {...props} />
      <FieldError error={fieldState.error} />
      {hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
