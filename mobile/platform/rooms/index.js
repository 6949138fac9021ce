export const roomServices = {};
