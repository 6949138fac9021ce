export async function addDemoRooms() {}
