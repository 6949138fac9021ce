import GuideScreen from '../../screens/guide/GuideScreen.js';

export default [{ name: 'Guide', screen: () => GuideScreen, path: 'guide', tab: 'Guide' }];
