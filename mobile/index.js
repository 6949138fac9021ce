// Metro's inlineRequires runs a module at its first use, so start-up side effects are listed in this file.
import './platform/crashlytics.js';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './App.js';
import { checkNoticesInBackground } from './platform/backgroundNotices.js';
import { services } from './platform/index.js';

preventAutoHideAsync();

// The OS can run this file for the background task alone, without mounting a component.
checkNoticesInBackground(services);

registerRootComponent(() => <App services={services} />);
