export default [
  {
    name: 'Notices',
    screen: () => require('../../screens/notices/NoticesScreen.js').default,
    path: 'notices',
    tab: 'Club',
  },
];
