// For the server and the console only. domain/index.js does not export this, so it stays out of the phone's bundle.
export * from './columns.js';
export * from './coordinates.js';
export * from './duplicates.js';
export * from './editorRoom.js';
export * from './hoursText.js';
export * from './importFile.js';
export * from './osmFeatures.js';
export * from './tableRows.js';
export * from './template.js';
export * from './typedHours.js';
