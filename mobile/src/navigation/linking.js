import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { ROUTES } from './routes/index.js';
import { tabName } from './tabs.js';

// A screen has one address, whichever stack it is opened in, so the library is shown a flat list of screens.
const linked = ROUTES.filter(({ path }) => path);
const config = { screens: Object.fromEntries(linked.map(({ name, path }) => [name, path])) };

const tabOf = (route) => linked.find(({ name }) => name === route.name).tab;

/** The open screens from the bottom of the root stack to the one on top. */
function openScreens(state) {
  if (!state) return [];
  const top = state.routes[state.index ?? state.routes.length - 1];
  return (state.type === 'tab' ? [top] : state.routes).flatMap((route) => [route, ...openScreens(route.state)]);
}

/** The screen that a link names, with its tab's first screen under it to go back to. */
export function stateFor(path) {
  const [found] = getStateFromPath(path, config)?.routes ?? [];
  if (!found) return undefined;

  const route = { name: found.name, params: found.params };
  const home = tabOf(route);
  if (!home) return { routes: [{ name: 'Main' }, route] };
  const stack = { routes: home === route.name ? [route] : [{ name: home }, route] };
  return { routes: [{ name: 'Main', state: { routes: [{ name: tabName(home), state: stack }] } }] };
}

function pathFor(state) {
  const route = openScreens(state).findLast(({ name }) => name in config.screens);
  return route ? getPathFromState({ routes: [{ name: route.name, params: route.params }] }, config) : '/';
}

export const linking = {
  prefixes: ['botam://'],
  getStateFromPath: stateFor,
  getPathFromState: pathFor,
  // With no action to take, the library sets the whole state, just as for a link that starts the app.
  getActionFromState: () => undefined,
};
