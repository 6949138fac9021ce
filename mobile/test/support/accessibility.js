import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../src/constants/theme.js';

const REQUIRED_STATES = { checkbox: 'checked', radio: 'checked', switch: 'checked', tab: 'selected' };

const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && Boolean(props.onClick));

function describeControl({ type, props }) {
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
    state: props.accessibilityState,
  };
}

const isHost = (node) => typeof node.type === 'string';

function findControls() {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    (node) => isHost(node) && isControl(node) && !isHiddenFromAccessibility(node, { cache }),
  );
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (isHost(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

function getMinHeight({ props }) {
  const { minHeight, height } = StyleSheet.flatten(props.style) ?? {};
  const { top = 0, bottom = 0 } = props.hitSlop ?? {};
  return (minHeight ?? height ?? 0) + top + bottom;
}

/** Lists `{ role, label, state }` of the controls that a screen reader can reach, in its order. */
export function listControls() {
  return findControls().map(describeControl);
}

/** Lists the controls inside an `accessible` view, which VoiceOver reads as a single element. */
export function listNestedControls() {
  return findControls().filter(hasAccessibleAncestor).map(describeControl);
}

/** Lists the controls whose style does not guarantee a height of TOUCH_SIZE. */
export function listUndersizedControls() {
  return findControls()
    .filter((node) => getMinHeight(node) < TOUCH_SIZE)
    .map(describeControl);
}

/** Lists the controls that lack a role, a label, or the state that their role requires. */
export function listInaccessibleControls() {
  return listControls().filter(({ role, label, state }) => {
    const lacksState = role in REQUIRED_STATES && typeof state?.[REQUIRED_STATES[role]] !== 'boolean';
    return !role || !label || lacksState;
  });
}
