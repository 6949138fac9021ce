import { screen, waitFor } from '@testing-library/react-native';
import library from '../../.expo/library-fixture.json';
import { createI18n } from '../../src/i18n/createI18n.js';
import MainNavigator from '../../src/navigation/MainNavigator.js';
import { ROUTES } from '../../src/navigation/routes/index.js';
import { FIRST_RUN_ROUTES, STEP_ROUTES } from '../../src/navigation/routes/onboarding.js';
import LanguageScreen from '../../src/screens/onboarding/LanguageScreen.js';
import {
  listControls,
  listInaccessibleControls,
  listNestedControls,
  listUndersizedControls,
} from '../support/accessibility.js';
import { renderApp } from '../support/renderApp.js';
import {
  ANSWER,
  BLOCK,
  CALCULATION_ID,
  CHECKLIST_ID,
  CLUB_ID,
  createPopulatedDevice,
  PAYMENT_INPUTS,
  QUESTION,
  REPORTED_POST,
  REVIEW,
  ROOM,
} from '../support/routeFixtures.js';
import { createTestDevice, inDays, USER_EMAIL } from '../support/testDevice.js';

const { t } = createI18n('ru');
const ONBOARDING_ROUTES = [...FIRST_RUN_ROUTES, ...STEP_ROUTES];

const [recipe] = library.recipes;
const [babyName] = library.names;
const [template] = library['checklist-templates'];
const findArticle = (section) => library.articles.find((article) => article.section === section);

/** By route name: its `params`, and a `text` that appears once its data has loaded. */
const ROUTE_CASES = {
  Language: {},
  FirstDistrict: { params: { changes: [] } },
  SignIn: {},
  Code: { params: { contact: { email: USER_EMAIL } } },
  Stage: {},
  TooEarly: { params: { dueDate: inDays(150) } },
  Terms: {},
  Privacy: {},
  Today: { text: t('today.action') },
  Weeks: {},
  Week: { params: { week: 'baby-3' }, text: t('today.action') },
  Guide: { text: t('guide.suggestions') },
  Traditions: { text: findArticle('tradition').title.ru },
  News: { text: findArticle('news').title.ru },
  NameGuides: { text: findArticle('name_guide').title.ru },
  Article: { params: { key: findArticle('news').key }, text: findArticle('news').title.ru },
  WhenToCall: {},
  Recipes: { text: t('recipes.filters') },
  Recipe: { params: { key: recipe.key }, text: recipe.title.ru },
  Names: { text: babyName.name.ru },
  Name: { params: { id: babyName.id }, text: babyName.name.ru },
  Checklists: { text: template.title.ru },
  ChecklistTemplate: { params: { key: template.key }, text: template.items[0].ru },
  Checklist: { params: { id: CHECKLIST_ID }, text: template.items[0].ru },
  Calculator: { text: t('payments.calculate') },
  Estimate: { params: { inputs: PAYMENT_INPUTS }, text: t('payments.inHand') },
  SavedCalculations: { text: t('payments.totalToFirstBirthday') },
  SavedCalculation: { params: { id: CALCULATION_ID }, text: t('payments.inHand') },
  Vaccinations: { text: t('vaccines.markGiven') },
  Visit: { params: { visitKey: '2-months' }, text: t('vaccines.markGiven') },
  MarkDoses: { params: { visitKey: '2-months', doseIds: [], state: 'given' }, text: t('vaccines.form.doses') },
  Nearby: { text: ROOM.name },
  Room: { params: { id: ROOM.id }, text: REVIEW.text },
  Review: { params: REVIEW },
  AddRoom: { text: t('addRoom.pinPlaced') },
  RoomPin: { params: { pin: null } },
  MyRooms: { text: ROOM.name },
  MyReviews: { text: REVIEW.text },
  Club: { text: QUESTION.title },
  ClubFeed: { params: { clubId: CLUB_ID }, text: QUESTION.title },
  JoinDistrict: {},
  Ask: { params: { clubId: null } },
  Thread: { params: { id: QUESTION.id }, text: ANSWER.body },
  ClubRules: {},
  MyPosts: { text: QUESTION.title },
  Blocked: { text: BLOCK.label },
  Notices: { text: QUESTION.title },
  Moderation: { text: REPORTED_POST.text },
  ReportedPost: { params: { type: REPORTED_POST.type, id: REPORTED_POST.id }, text: REPORTED_POST.text },
  Profile: {},
  Birth: {},
  DueDate: {},
  StageChanges: {},
  District: {},
  DisplayName: {},
  Notifications: {},
  Outbox: {},
  About: {},
  DeleteAccount: {},
};

/** Opens `route` above the static Terms screen, so that it has a Back button and the previous route is unmounted. */
async function openRoute(navigation, route) {
  const { params, text } = ROUTE_CASES[route.name];
  navigation.reset({
    routes: [
      { key: 'base', name: 'Terms' },
      { name: route.name, params },
    ],
  });

  await waitFor(() => screen.UNSAFE_getAllByType(route.screen()), { interval: 5 });
  if (text) await screen.findAllByText(text, {}, { interval: 5 });
}

function listScreenViolations() {
  const violations = [
    ...listInaccessibleControls().map((control) => ({ rule: 'has a role, a label and a state', ...control })),
    ...listNestedControls().map((control) => ({ rule: 'has no accessible ancestor', ...control })),
    ...listUndersizedControls().map((control) => ({ rule: 'is at least 48 points high', ...control })),
  ];
  const [firstControl] = listControls();
  if (firstControl.label !== t('common.back')) violations.push({ rule: 'follows Back', ...firstControl });
  return violations;
}

async function listRouteViolations(navigation, routes) {
  const violations = [];
  for (const route of routes) {
    await openRoute(navigation, route);
    violations.push(...listScreenViolations().map((violation) => ({ route: route.name, ...violation })));
  }
  return violations;
}

test('has a case for every route', () => {
  const routeNames = [...ONBOARDING_ROUTES, ...ROUTES].map(({ name }) => name);

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeNames.sort());
});

test('every control of the onboarding routes is accessible', async () => {
  await renderApp(createTestDevice());
  const { navigation } = screen.UNSAFE_getByType(LanguageScreen).props;

  expect(await listRouteViolations(navigation, ONBOARDING_ROUTES)).toEqual([]);
});

test('every control of the main routes is accessible', async () => {
  await renderApp(createPopulatedDevice());
  const { navigation } = screen.UNSAFE_getByType(MainNavigator).props;

  expect(await listRouteViolations(navigation, ROUTES)).toEqual([]);
});
