/**
 * What an entry point hands to `<App services>`: all that touches the world outside JavaScript.
 *
 * - `apiUrl`, `supportEmail`, `version`, and `language`: the phone's own, 'kk' or 'ru'.
 * - `clock.now()`, `newId()`, and `storage`, which is AsyncStorage.
 * - `connectSocket(url, options)`, which is Socket.IO's `io`, and optionally `httpAdapter` for axios.
 * - `network.onChange(listener)`: calls it with whether the phone has a connection. Gives a function that stops it.
 * - `location.permission()`, and `location.current()`: `{ lat, lng }`, after asking if need be. It refuses with
 *   'location_denied' or 'location_unavailable'.
 * - `documents.sharePdf({ html, fileName })`.
 * - `DatePicker`, a component of `{ value, min, max, onPick, onDismiss }` on 'YYYY-MM-DD' dates.
 * - `RefreshControl`, as React Native's.
 * - `RoomMap`, or null in a build without a map key: a component that fills its parent. It moves to `camera`
 *   (`{ centre, spanDegrees }`) whenever that object changes, and draws `userPosition` and `pins`
 *   (`{ id, lat, lng, label, tone, icon }`). Optional: `onPinPress(id)`, `onPress(position)`,
 *   `onCentreChange(position)`, and `onLoad()` once its tiles are drawn.
 * - `photoPicker.takePhoto()`, `selectPhotos(maxCount)` and `recoverPhotos()` resolve to temporary URIs. The first
 *   rejects with 'camera_denied'. The last returns a result that arrived after the system had killed the app.
 * - `photoStore.savePhoto(uri)` keeps a shrunk, durable copy and resolves to its key, for `getPhotoUri(key)`,
 *   `getUploadPart(key)` (a FormData value, or null when the copy is missing) and `removePhoto(key)`.
 * - `openSettings()` opens the app's permissions in the system settings.
 * - `push` and `crashReports`, made with the two functions below.
 *
 * A permission is 'granted', 'denied' or 'undetermined'.
 */

function implementing(name, methods) {
  return (adapter) => {
    const missing = methods.filter((method) => typeof adapter[method] !== 'function');
    if (missing.length > 0) throw new TypeError(`A ${name} needs ${missing.join(', ')}`);
    return adapter;
  };
}

/**
 * - `permission()` gives it without asking. `register()` asks if it still can, and gives it.
 * - `scheduleLocal({ id, title, body, link, at })` shows a notification at a Date, or at once with no `at`. It
 *   replaces the one with the same id.
 * - `scheduledIds()` and `cancelLocal(id)` concern those to come, `dismissAll()` those that are showing.
 * - `onMessage(listener)` calls it with `{ link }` when she taps one, also the one that opened the app. It gives a
 *   function that stops it.
 * - `openSettings()` leads to where a denied permission can be given.
 */
export const definePushService = implementing('PushService', [
  'permission',
  'register',
  'scheduleLocal',
  'scheduledIds',
  'cancelLocal',
  'dismissAll',
  'onMessage',
  'openSettings',
]);

/** An error's type and stack without its message, which can quote her text, a contact or a date. */
export function withoutMessage(error) {
  const frames = error?.stack?.replace(error.message, '').match(/^ +at .*/gm) ?? [];
  const name = error?.name ?? 'Error';
  return Object.assign(new Error(name), { name, stack: [`${name}: ${name}`, ...frames].join('\n') });
}

/** Gives `{ record(error) }`, which hands `send` the error without its message, and never throws. */
export const defineCrashReports = (send) => ({
  record(error) {
    Promise.resolve(error)
      .then(withoutMessage)
      .then(send)
      .catch(() => {});
  },
});
