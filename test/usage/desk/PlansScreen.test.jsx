import { screen } from '@testing-library/react-native';
import PlansScreen from '../../../src/screens/usage/desk/PlansScreen';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import { describeQueryStates } from '../../support/describeQueryStates';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

describeQueryStates(PlansScreen, {
  route: 'GET /desk/plans',
  response: buildPage([buildPlan()]),
  expectedText: '$470.00 a month',
});

it('explains plans when there are none', async () => {
  mockResponse('GET /desk/plans', buildPage([]));

  renderScreen(PlansScreen);

  expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
});

it('opens a plan in the editor', async () => {
  const plan = buildPlan();
  mockResponse('GET /desk/plans', buildPage([plan]));
  const { navigations } = renderScreen(PlansScreen);

  await pressButton(/^Private Office/);

  expect(navigations).toEqual([{ name: 'PlanEditor', params: { plan } }]);
});
