export default [
  {
    name: 'Moderation',
    screen: () => require('../../screens/moderation/ModerationScreen.js').default,
    path: 'moderation',
  },
  { name: 'ReportedPost', screen: () => require('../../screens/moderation/ReportedPostScreen.js').default },
];
