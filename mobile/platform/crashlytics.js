import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { defineCrashReports, withoutMessage } from '../src/services/interfaces.js';

// A build without Firebase's configuration files has no app to report to.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

if (crashlytics) {
  // Starting it has installed a handler for uncaught errors, which would send their messages.
  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaught(withoutMessage(error), isFatal));
}

export const crashReports = defineCrashReports((error) => crashlytics && recordError(crashlytics, error));
