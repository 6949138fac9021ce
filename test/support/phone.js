import { applyChanges, emptySnapshot } from '@botam/domain';
import { createI18n } from '@botam/mobile/src/i18n/createI18n.js';
import { storedOnPhone } from '../../dev/phoneState.js';
import { createStageChanges } from '../../dev/stageChanges.js';

// Chromium logs these itself whenever a request is refused or the signal is cut.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

async function getInitialStorage({ clock }, { person, guest, language }) {
  if (person) return storedOnPhone(await person.must.get('/me'), person.token);
  return guest ? storedOnPhone(applyChanges(emptySnapshot({ language }), createStageChanges(guest, clock.now()))) : {};
}

/** Gives `setSignal(on)`. Only the way to the server is cut, since on a phone the app itself needs no network. */
async function controlSignal(context, page, apiUrl, signal) {
  const sockets = new Set();
  await context.route(`${apiUrl}/**`, (route) => (signal ? route.fallback() : route.abort('internetdisconnected')));
  await context.routeWebSocket(/socket\.io/, (socket) => {
    if (!signal) return socket.close();
    socket.connectToServer();
    sockets.add(socket);
  });

  return async (on) => {
    signal = on;
    if (!on) await Promise.all([...sockets].map((socket) => sockets.delete(socket) && socket.close()));
    await page.evaluate((onLine) => {
      Object.defineProperty(navigator, 'onLine', { value: onLine, configurable: true });
      window.dispatchEvent(new Event(onLine ? 'online' : 'offline'));
    }, on);
  };
}

/**
 * Opens the app at `path` in a blank `page`: signed in as `person`, onboarded as a `guest` with those details, or else
 * freshly installed. `position` grants the location, `pushAnswer` answers the notification prompt, and
 * `deviceLanguage` defaults to `language`. Without `preloadsTabs` the page is never idle, so only visited tabs mount.
 */
export async function openPhone({ page, system, appUrl }, options = {}) {
  const { language = 'ru', deviceLanguage = language, path = '', signal = true, position, pushAnswer } = options;
  const context = page.context();
  const storedValues = await getInitialStorage(system, { ...options, language });
  await page.evaluate((values) => void Object.assign(localStorage, values), storedValues);
  await context.addInitScript((locale) => {
    Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
  }, `${deviceLanguage}-KZ`);
  await context.addInitScript((isEnabled) => {
    globalThis.nativeRequestIdleCallback ??= requestIdleCallback;
    globalThis.requestIdleCallback = isEnabled ? globalThis.nativeRequestIdleCallback : () => 0;
  }, options.preloadsTabs);
  if (position) {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: position.lat, longitude: position.lng });
  }
  const setSignal = await controlSignal(context, page, system.url, signal);

  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on(
    'console',
    (message) => message.type() === 'error' && !NETWORK_NOISE.test(message.text()) && errors.push(message.text()),
  );

  const override = (values) => Object.assign((globalThis.botamDev ??= {}), values) && undefined;
  await context.addInitScript(override, { apiUrl: system.url, clockOffset: system.clock.offset, pushAnswer });
  const open = (link) => page.goto(`${appUrl}/${link}`);
  await open(path);

  // Roles skip the screens that lie under the open one. A string must match whole; a RegExp may match a part.
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });

  return {
    page,
    errors,
    language,
    t: createI18n(language).t,
    ...Object.fromEntries(
      ['button', 'checkbox', 'heading', 'radio', 'searchbox', 'switch', 'tab'].map((role) => [role, byRole(role)]),
    ),
    field: byRole('textbox'),
    text: (text) => page.getByText(text).and(page.locator(':not([aria-hidden=true] *)')).filter({ visible: true }),
    notification: page.getByTestId('notification'),
    open,
    restart: () => open(''),
    setSignal,
    scheduled: () => page.evaluate(() => globalThis.botamDev.push.tray.getState().scheduled),

    /** Call after moving the system's clock: the phone's follows, and the app comes back to the front. */
    async followClock() {
      await context.addInitScript(override, { clockOffset: system.clock.offset });
      await page.evaluate(override, { clockOffset: system.clock.offset });
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
  };
}
