/** Each tab is named after the route of its first screen. */
export const TABS = [
  { home: 'Today', label: 'tabs.today', icon: 'white-balance-sunny' },
  { home: 'Guide', label: 'tabs.guide', icon: 'book-open-variant' },
  { home: 'Nearby', label: 'tabs.nearby', icon: 'map-marker' },
  { home: 'Club', label: 'tabs.club', icon: 'forum' },
];

export const tabName = (home) => `${home}Tab`;
