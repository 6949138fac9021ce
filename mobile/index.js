import { registerRootComponent } from 'expo';
import App from './App.js';
import { checkNoticesInBackground } from './platform/backgroundNotices.js';
import { services } from './platform/index.js';

// Outside any component: the phone may start this file for a background task alone, with no screen.
checkNoticesInBackground(services);

registerRootComponent(() => <App services={services} />);
