import { Admin } from 'react-admin';
import { dataProvider } from './api/dataProvider.js';
import { queryClient } from './api/queryClient.js';
import { authProvider } from './auth/authProvider.js';
import SignInPage from './auth/SignInPage.jsx';
import { contentResources } from './content/index.jsx';
import HomePage from './home/HomePage.jsx';
import { createI18nProvider } from './i18n/createI18nProvider.js';
import Layout from './layout/Layout.jsx';
import { preferenceStore } from './preferenceStore.js';
import { roomResources } from './rooms/index.jsx';
import { darkTheme, lightTheme } from './theme/themes.js';

const browserLanguage = navigator.language.startsWith('kk') ? 'kk' : 'ru';
const i18nProvider = createI18nProvider(preferenceStore.getItem('locale', browserLanguage));

export default function App() {
  return (
    <Admin
      disableTelemetry
      requireAuth
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      store={preferenceStore}
      theme={lightTheme}
      darkTheme={darkTheme}
      layout={Layout}
      loginPage={SignInPage}
      dashboard={HomePage}
      title="Ботам"
    >
      {contentResources}
      {roomResources}
    </Admin>
  );
}
