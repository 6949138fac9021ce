export default [
  { name: 'Today', screen: () => require('../../screens/today/TodayScreen.js').default, path: 'today', tab: 'Today' },
  { name: 'Weeks', screen: () => require('../../screens/today/WeeksScreen.js').default, path: 'weeks', tab: 'Today' },
  {
    name: 'Week',
    screen: () => require('../../screens/today/WeekScreen.js').default,
    path: 'weeks/:week',
    tab: 'Today',
  },
];
