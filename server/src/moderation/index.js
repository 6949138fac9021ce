export const moderation = { routes: [] };
