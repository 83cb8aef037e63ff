import { screen } from '@testing-library/react-native';
import DeskScreen from '../../../src/screens/dashboards/desk/DeskScreen';
import { buildCompanyPage, buildCompanyRow } from '../../factories/companies';
import { buildDeskTodo } from '../../factories/deskTodos';
import { mockResponse } from '../../support/mockApi';
import { mockDeskHub } from '../../support/mockDeskHub';
import {
  buildMemberHome,
  emitSocketEvent,
  renderApp,
  setUpSignedInPhone,
} from '../../support/renderApp';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

async function renderStaffApp() {
  const home = buildMemberHome('Rosa', { role: 'staff' });
  renderApp(await setUpSignedInPhone(home));
  await screen.findByText('All caught up');
}

beforeEach(() => mockDeskHub());

it('is the first tab that staff see', async () => {
  await renderStaffApp();

  expect(screen.getByRole('tab', { name: 'Desk' })).toBeSelected();
});

it('counts a new to-do on its tab and in its list', async () => {
  await renderStaffApp();
  mockDeskHub({ todos: [buildDeskTodo()] });

  await emitSocketEvent('phone-message:changed');

  expect(await screen.findByText('To do · 1')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Desk, 1 to do' })).toBeOnTheScreen();
});

it('shows the companies on the Clients page', async () => {
  mockResponse('GET /desk/companies', buildCompanyPage([buildCompanyRow()]));
  renderDeskScreen(DeskScreen);

  await pressControl('tab', 'Clients');

  expect(await screen.findByText('Fieldnote')).toBeOnTheScreen();
});

it.each([
  ['Search', 'DeskSearch'],
  ['Desk settings', 'DeskSettings'],
])('opens the screen behind %s', async (buttonName, name) => {
  const { navigations } = renderDeskScreen(DeskScreen);

  await pressButton(buttonName);

  expect(navigations).toEqual([{ name }]);
});
