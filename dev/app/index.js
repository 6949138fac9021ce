import App from '@botam/mobile/App.js';
import { registerRootComponent } from 'expo';
import { services } from './services.js';
import NotificationBanner from './standIns/NotificationBanner.js';
import PageLanguage from './standIns/PageLanguage.js';

registerRootComponent(() => (
  <App services={services}>
    <NotificationBanner push={services.push} />
    <PageLanguage />
  </App>
));
