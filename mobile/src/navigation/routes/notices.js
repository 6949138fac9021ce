import NoticesScreen from '../../screens/notices/NoticesScreen.js';

export default [{ name: 'Notices', screen: () => NoticesScreen, path: 'notices', tab: 'Club' }];
