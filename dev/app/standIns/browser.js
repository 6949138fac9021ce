import { Refusal } from '@botam/domain';

export const network = {
  onChange(listener) {
    const watching = new AbortController();
    for (const event of ['online', 'offline']) {
      window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
    }
    return () => watching.abort();
  },
};

export const location = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  current: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          reject(new Refusal(error.code === error.PERMISSION_DENIED ? 'location_denied' : 'location_unavailable')),
        { timeout: 10_000 },
      ),
    ),
};

/** A browser has no share sheet, so the page opens in a tab, from which it prints to a PDF. */
export const documents = {
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
