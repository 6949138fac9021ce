import ClubScreen from '../../screens/club/ClubScreen.js';

export default [{ name: 'Club', screen: () => ClubScreen, path: 'club', tab: 'Club' }];
