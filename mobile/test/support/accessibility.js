import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const REQUIRED_STATES = { checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected' };

const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && Boolean(props.onClick));

function describeControl({ type, props }) {
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
    state: props.accessibilityState,
  };
}

/** Lists `{ role, label, state }` of the controls that a screen reader can reach, in its order. */
export function listControls() {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && isControl(node) && !isHiddenFromAccessibility(node),
  ).map(describeControl);
}

/** Lists the controls that lack a role, a label, or the state that their role requires. */
export function listInaccessibleControls() {
  return listControls().filter(({ role, label, state }) => {
    const lacksState = role in REQUIRED_STATES && typeof state?.[REQUIRED_STATES[role]] !== 'boolean';
    return !role || !label || lacksState;
  });
}
