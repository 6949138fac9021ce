import AskScreen from '../../screens/club/AskScreen.js';
import BlockedScreen from '../../screens/club/BlockedScreen.js';
import ClubFeedScreen from '../../screens/club/ClubFeedScreen.js';
import ClubRulesScreen from '../../screens/club/ClubRulesScreen.js';
import ClubScreen from '../../screens/club/ClubScreen.js';
import JoinDistrictScreen from '../../screens/club/JoinDistrictScreen.js';
import MyPostsScreen from '../../screens/club/MyPostsScreen.js';
import ThreadScreen from '../../screens/club/ThreadScreen.js';

export default [
  { name: 'Club', screen: () => ClubScreen, path: 'club', tab: 'Club' },
  { name: 'ClubFeed', screen: () => ClubFeedScreen, tab: 'Club' },
  { name: 'JoinDistrict', screen: () => JoinDistrictScreen },
  { name: 'Ask', screen: () => AskScreen },
  { name: 'Thread', screen: () => ThreadScreen, path: 'questions/:id' },
  { name: 'ClubRules', screen: () => ClubRulesScreen, path: 'club/rules' },
  { name: 'MyPosts', screen: () => MyPostsScreen, path: 'profile/posts' },
  { name: 'Blocked', screen: () => BlockedScreen, path: 'profile/blocked' },
];
