export default () => {
  const { API_URL, SUPPORT_EMAIL } = process.env;
  if (!API_URL) throw new Error('Set API_URL to the address of the server, such as https://api.example.kz');
  return {
    name: 'Botam',
    slug: 'botam',
    scheme: 'botam',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { kk: './locales/kk.json', ru: './locales/ru.json' },
    extra: {
      apiUrl: API_URL.replace(/\/+$/, ''),
      supportEmail: SUPPORT_EMAIL ?? `support@${new URL(API_URL).hostname}`,
    },
  };
};
