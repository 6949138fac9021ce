export async function addDemoThreads() {}
