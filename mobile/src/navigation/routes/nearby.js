export default [
  {
    name: 'Nearby',
    screen: () => require('../../screens/nearby/NearbyScreen.js').default,
    path: 'nearby',
    tab: 'Nearby',
  },
  {
    name: 'Room',
    screen: () => require('../../screens/nearby/RoomScreen.js').default,
    path: 'rooms/:id',
    tab: 'Nearby',
  },
  { name: 'Review', screen: () => require('../../screens/nearby/ReviewScreen.js').default },
  { name: 'AddRoom', screen: () => require('../../screens/nearby/AddRoomScreen.js').default },
  { name: 'RoomPin', screen: () => require('../../screens/nearby/RoomPinScreen.js').default },
  { name: 'MyRooms', screen: () => require('../../screens/nearby/MyRoomsScreen.js').default, path: 'profile/rooms' },
  {
    name: 'MyReviews',
    screen: () => require('../../screens/nearby/MyReviewsScreen.js').default,
    path: 'profile/reviews',
  },
];
