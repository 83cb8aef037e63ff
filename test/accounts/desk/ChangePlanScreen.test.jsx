import { screen, waitFor } from '@testing-library/react-native';
import ChangePlanScreen from '../../../src/screens/accounts/desk/ChangePlanScreen';
import { buildMemberOverview } from '../../factories/accounts';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedScreen } from '../../support/renderScreen';
import { pressButton, pressControl } from '../../support/userActions';

const ROUTE = 'PATCH /desk/members/{memberId}';
const plan = buildPlan();

function renderForm() {
  mockResponse('GET /desk/plans', buildPage([plan]));
  return renderLoadedScreen(ChangePlanScreen, {
    params: { memberId: 'member-2' },
  });
}

async function submitPlan() {
  await pressButton(/^Plan:/);
  await pressControl('radio', /Private Office/);
  await pressButton('Save plan');
}

beforeEach(() => {
  mockDeskMember();
});

it('saves the chosen plan', async () => {
  const requests = mockResponse(ROUTE, buildMemberOverview());
  const { isScreenOpen } = await renderForm();

  await submitPlan();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({ planId: plan.id, version: 1 });
});

it('does not offer to remove the plan', async () => {
  await renderForm();

  await pressButton(/^Plan:/);

  await screen.findByText('Private Office');
  expect(screen.queryByText('No plan')).not.toBeOnTheScreen();
});

it('keeps the choice after a failed save', async () => {
  mockError(ROUTE, 500, 'server_error');
  await renderForm();

  await submitPlan();

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Plan: Private Office' }),
  ).toBeOnTheScreen();
});
