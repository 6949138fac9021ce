export * from './hoursEditor.js';
export * from './liveStatus.js';
export * from './openingHours.js';
export * from './openingState.js';
export * from './roomList.js';
export * from './schemas.js';
