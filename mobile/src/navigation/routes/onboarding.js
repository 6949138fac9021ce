import CodeScreen from '../../screens/onboarding/CodeScreen.js';
import FirstDistrictScreen from '../../screens/onboarding/FirstDistrictScreen.js';
import LanguageScreen from '../../screens/onboarding/LanguageScreen.js';
import SignInScreen from '../../screens/onboarding/SignInScreen.js';
import StageScreen from '../../screens/onboarding/StageScreen.js';
import TooEarlyScreen from '../../screens/onboarding/TooEarlyScreen.js';
import LegalScreen from '../../screens/profile/LegalScreen.js';

export const FIRST_RUN_ROUTES = [
  { name: 'Language', screen: () => LanguageScreen },
  { name: 'FirstDistrict', screen: () => FirstDistrictScreen },
];

/** The steps that she can also come back to later. */
export const STEP_ROUTES = [
  { name: 'SignIn', screen: () => SignInScreen },
  { name: 'Code', screen: () => CodeScreen },
  { name: 'Stage', screen: () => StageScreen },
  { name: 'TooEarly', screen: () => TooEarlyScreen },
  { name: 'Terms', screen: () => LegalScreen },
  { name: 'Privacy', screen: () => LegalScreen },
];
