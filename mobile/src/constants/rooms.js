export const AMENITY_ICONS = {
  changing_table: 'human-baby-changing-table',
  feeding_chair: 'sofa-single',
  sink: 'hand-wash',
  microwave: 'microwave',
  stroller_access: 'baby-carriage',
};

export const ACCESS_ICONS = { free: 'door-open', ask_for_key: 'key-variant', customers_only: 'receipt-text-outline' };

/** Keyed by the result of `getDisplayStatus`, plus 'approved' for the list of the user's own rooms. */
export const ROOM_STATUS_STYLES = {
  free: { icon: 'check-circle', tone: 'green' },
  occupied: { icon: 'minus-circle', tone: 'rose' },
  unknown: { icon: 'help-circle-outline', tone: 'muted' },
  pending: { icon: 'clock-outline', tone: 'amber' },
  approved: { icon: 'map-marker-check', tone: 'green' },
  rejected: { icon: 'close-circle-outline', tone: 'rose' },
  closed: { icon: 'door-closed-lock', tone: 'muted' },
};

export const STAR_VALUES = [1, 2, 3, 4, 5];

export const NEW_ROOM_PIN = { id: 'new', icon: 'plus', tone: 'primary' };
