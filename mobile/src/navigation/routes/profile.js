export default [
  { name: 'Profile', screen: () => require('../../screens/profile/ProfileScreen.js').default, path: 'profile' },
  { name: 'Birth', screen: () => require('../../screens/profile/BirthScreen.js').default },
  { name: 'DueDate', screen: () => require('../../screens/profile/DueDateScreen.js').default },
  { name: 'StageChanges', screen: () => require('../../screens/profile/StageChangesScreen.js').default },
  {
    name: 'District',
    screen: () => require('../../screens/profile/DistrictScreen.js').default,
    path: 'profile/district',
  },
  { name: 'DisplayName', screen: () => require('../../screens/profile/DisplayNameScreen.js').default },
  {
    name: 'Notifications',
    screen: () => require('../../screens/profile/NotificationsScreen.js').default,
    path: 'profile/notifications',
  },
  { name: 'Outbox', screen: () => require('../../screens/profile/OutboxScreen.js').default, path: 'profile/outbox' },
  { name: 'About', screen: () => require('../../screens/profile/AboutScreen.js').default, path: 'about' },
  { name: 'DeleteAccount', screen: () => require('../../screens/profile/DeleteAccountScreen.js').default },
];
