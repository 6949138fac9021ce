import { selectionAsync } from 'expo-haptics';
import Icon from './Icon.js';
import Row from './Row.js';

const MARKS = {
  switch: { on: 'toggle-switch', off: 'toggle-switch-off-outline', size: 48 },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline', size: 28 },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank', size: 24 },
};

/** A Row that is a 'switch', 'checkbox' or 'radio' as a whole, so that a thumb cannot miss it. */
export default function ToggleRow({ role = 'switch', checked, onChange, ...props }) {
  const { on, off, size } = MARKS[role];

  function toggle() {
    selectionAsync();
    onChange(!checked);
  }

  return (
    <Row
      role={role}
      checked={checked}
      onPress={toggle}
      trailing={<Icon name={checked ? on : off} size={size} tone={checked ? 'primary' : 'outline'} />}
      {...props}
    />
  );
}
