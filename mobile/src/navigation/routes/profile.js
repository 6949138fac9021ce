import AboutScreen from '../../screens/profile/AboutScreen.js';
import BirthScreen from '../../screens/profile/BirthScreen.js';
import DeleteAccountScreen from '../../screens/profile/DeleteAccountScreen.js';
import DisplayNameScreen from '../../screens/profile/DisplayNameScreen.js';
import DistrictScreen from '../../screens/profile/DistrictScreen.js';
import DueDateScreen from '../../screens/profile/DueDateScreen.js';
import NotificationsScreen from '../../screens/profile/NotificationsScreen.js';
import OutboxScreen from '../../screens/profile/OutboxScreen.js';
import ProfileScreen from '../../screens/profile/ProfileScreen.js';
import StageChangesScreen from '../../screens/profile/StageChangesScreen.js';

export default [
  { name: 'Profile', screen: () => ProfileScreen, path: 'profile' },
  { name: 'Birth', screen: () => BirthScreen },
  { name: 'DueDate', screen: () => DueDateScreen },
  { name: 'StageChanges', screen: () => StageChangesScreen },
  { name: 'District', screen: () => DistrictScreen, path: 'profile/district' },
  { name: 'DisplayName', screen: () => DisplayNameScreen },
  { name: 'Notifications', screen: () => NotificationsScreen, path: 'profile/notifications' },
  { name: 'Outbox', screen: () => OutboxScreen, path: 'profile/outbox' },
  { name: 'About', screen: () => AboutScreen, path: 'about' },
  { name: 'DeleteAccount', screen: () => DeleteAccountScreen },
];
