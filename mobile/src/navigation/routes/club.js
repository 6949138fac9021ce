export default [
  { name: 'Club', screen: () => require('../../screens/club/ClubScreen.js').default, path: 'club', tab: 'Club' },
  { name: 'ClubFeed', screen: () => require('../../screens/club/ClubFeedScreen.js').default, tab: 'Club' },
  { name: 'JoinDistrict', screen: () => require('../../screens/club/JoinDistrictScreen.js').default },
  { name: 'Ask', screen: () => require('../../screens/club/AskScreen.js').default },
  { name: 'Thread', screen: () => require('../../screens/club/ThreadScreen.js').default, path: 'questions/:id' },
  { name: 'ClubRules', screen: () => require('../../screens/club/ClubRulesScreen.js').default, path: 'club/rules' },
  { name: 'MyPosts', screen: () => require('../../screens/club/MyPostsScreen.js').default, path: 'profile/posts' },
  { name: 'Blocked', screen: () => require('../../screens/club/BlockedScreen.js').default, path: 'profile/blocked' },
];
