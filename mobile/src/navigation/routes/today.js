import TodayScreen from '../../screens/today/TodayScreen.js';
import WeekScreen from '../../screens/today/WeekScreen.js';
import WeeksScreen from '../../screens/today/WeeksScreen.js';

export default [
  { name: 'Today', screen: () => TodayScreen, path: 'today', tab: 'Today' },
  { name: 'Weeks', screen: () => WeeksScreen, path: 'weeks', tab: 'Today' },
  { name: 'Week', screen: () => WeekScreen, path: 'weeks/:week', tab: 'Today' },
];
