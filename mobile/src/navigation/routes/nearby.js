import NearbyScreen from '../../screens/nearby/NearbyScreen.js';

export default [{ name: 'Nearby', screen: () => NearbyScreen, path: 'nearby', tab: 'Nearby' }];
