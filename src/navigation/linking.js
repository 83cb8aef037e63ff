import { StackActions, getActionFromState } from '@react-navigation/native';
import { DESK_ROUTES, MEMBER_ROUTES } from './routes';

const TAB_PATHS = {
  Home: 'home',
  Billing: 'billing',
  Book: 'book',
  Inbox: 'inbox/:segment?',
  Community: 'community',
  Desk: 'desk',
};

const STACK_PATHS = Object.fromEntries(
  Object.entries({ ...MEMBER_ROUTES, ...DESK_ROUTES })
    .filter(([, { path }]) => path)
    .map(([name, { path, alias }]) => [name, { path, alias }]),
);

// The default action reuses an open screen of the same name, which would keep another record's state.
function buildLinkAction(state, config) {
  const { name, params } = state.routes[0];
  return name === 'Tabs'
    ? getActionFromState(state, config)
    : StackActions.push(name, params);
}

/** The paths that `useLinkTo` accepts. */
export const LINKING = {
  // React Navigation's own URL listener drops a link that arrives before the tabs are mounted.
  enabled: false,
  config: { screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
  getActionFromState: buildLinkAction,
};
