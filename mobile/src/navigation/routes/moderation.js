import ModerationScreen from '../../screens/moderation/ModerationScreen.js';
import ReportedPostScreen from '../../screens/moderation/ReportedPostScreen.js';

export default [
  { name: 'Moderation', screen: () => ModerationScreen, path: 'moderation' },
  { name: 'ReportedPost', screen: () => ReportedPostScreen },
];
