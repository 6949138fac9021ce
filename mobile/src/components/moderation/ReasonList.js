import { View } from 'react-native';
import ToggleRow from '../ToggleRow.js';

/** A radio group of reason codes. `getTitle(reason)` returns the visible text. */
export default function ReasonList({ label, reasons, getTitle, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {reasons.map((reason) => (
        <ToggleRow
          key={reason}
          role="radio"
          title={getTitle(reason)}
          checked={reason === value}
          onChange={() => onChange(reason)}
        />
      ))}
    </View>
  );
}
