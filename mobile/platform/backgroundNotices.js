export function checkNoticesInBackground() {}
