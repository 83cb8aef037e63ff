import { screen } from '@testing-library/react-native';
import PlansScreen from '../../../src/screens/usage/desk/PlansScreen';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import { mockResponse } from '../../support/mockApi';
import { renderDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

it('shows the loaded content', async () => {
  mockResponse('GET /desk/plans', buildPage([buildPlan()]));

  renderDeskScreen(PlansScreen);

  expect(await screen.findByText('$470.00')).toBeOnTheScreen();
});

it('explains plans when there are none', async () => {
  mockResponse('GET /desk/plans', buildPage([]));

  renderDeskScreen(PlansScreen);

  expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
});

it('opens a plan in the editor', async () => {
  const plan = buildPlan();
  mockResponse('GET /desk/plans', buildPage([plan]));
  const { navigations } = renderDeskScreen(PlansScreen);

  await pressButton(/^Private Office/);

  expect(navigations).toEqual([
    { name: 'PlanEditor', params: { planId: plan.id } },
  ]);
});
