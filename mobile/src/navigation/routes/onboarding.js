export const FIRST_RUN_ROUTES = [
  { name: 'Language', screen: () => require('../../screens/onboarding/LanguageScreen.js').default },
  { name: 'FirstDistrict', screen: () => require('../../screens/onboarding/FirstDistrictScreen.js').default },
];

/** The steps that she can also come back to later. */
export const STEP_ROUTES = [
  { name: 'SignIn', screen: () => require('../../screens/onboarding/SignInScreen.js').default },
  { name: 'Code', screen: () => require('../../screens/onboarding/CodeScreen.js').default },
  { name: 'Stage', screen: () => require('../../screens/onboarding/StageScreen.js').default },
  { name: 'TooEarly', screen: () => require('../../screens/onboarding/TooEarlyScreen.js').default },
  { name: 'Terms', screen: () => require('../../screens/profile/LegalScreen.js').default },
  { name: 'Privacy', screen: () => require('../../screens/profile/LegalScreen.js').default },
];
