import AddRoomScreen from '../../screens/nearby/AddRoomScreen.js';
import MyReviewsScreen from '../../screens/nearby/MyReviewsScreen.js';
import MyRoomsScreen from '../../screens/nearby/MyRoomsScreen.js';
import NearbyScreen from '../../screens/nearby/NearbyScreen.js';
import ReviewScreen from '../../screens/nearby/ReviewScreen.js';
import RoomPinScreen from '../../screens/nearby/RoomPinScreen.js';
import RoomScreen from '../../screens/nearby/RoomScreen.js';

export default [
  { name: 'Nearby', screen: () => NearbyScreen, path: 'nearby', tab: 'Nearby' },
  { name: 'Room', screen: () => RoomScreen, path: 'rooms/:id', tab: 'Nearby' },
  { name: 'Review', screen: () => ReviewScreen },
  { name: 'AddRoom', screen: () => AddRoomScreen },
  { name: 'RoomPin', screen: () => RoomPinScreen },
  { name: 'MyRooms', screen: () => MyRoomsScreen, path: 'profile/rooms' },
  { name: 'MyReviews', screen: () => MyReviewsScreen, path: 'profile/reviews' },
];
