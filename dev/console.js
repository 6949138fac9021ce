export async function watchConsole() {}
export async function buildConsole() {}
