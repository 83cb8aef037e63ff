import { screen, waitFor } from '@testing-library/react-native';
import ChangePlanScreen from '../../../src/screens/accounts/desk/ChangePlanScreen';
import { buildMemberOverview } from '../../factories/accounts';
import { buildChangePreview } from '../../factories/companies';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import {
  chooseDate,
  pressButton,
  pressControl,
} from '../../support/userActions';

const ROUTE = 'PATCH /desk/members/{memberId}';
const PREVIEW_ROUTE = 'POST /desk/members/{memberId}/preview';
const plan = buildPlan();

function renderForm() {
  mockResponse(
    'GET /desk/plans',
    buildPage([
      plan,
      { ...plan, id: 'plan-2', name: 'Founders', archived: true },
    ]),
  );
  return renderLoadedDeskScreen(ChangePlanScreen, {
    params: { memberId: 'member-2' },
  });
}

async function submitPlan() {
  await pressButton(/^Plan:/);
  await pressControl('radio', /Private Office/);
  await screen.findByText('Effect on Fieldnote');
  await pressButton('Save plan');
}

beforeEach(() => {
  mockDeskMember();
  mockResponse(PREVIEW_ROUTE, buildChangePreview());
});

it('saves the chosen plan', async () => {
  const requests = mockResponse(ROUTE, buildMemberOverview());
  const { isScreenOpen } = await renderForm();

  await submitPlan();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    planId: plan.id,
    planStartDate: null,
    version: 1,
  });
});

it.each(['No plan', 'Founders'])('does not offer %s', async label => {
  await renderForm();

  await pressButton(/^Plan:/);

  await screen.findByText('Private Office');
  expect(screen.queryByText(label)).not.toBeOnTheScreen();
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

it('names a current plan that is archived', async () => {
  mockDeskMember({ planId: 'plan-2' });

  await renderForm();

  expect(await screen.findByText('Founders (archived)')).toBeOnTheScreen();
});

it('refuses the current plan without a start date', async () => {
  mockDeskMember({ planId: plan.id });
  await renderForm();

  await pressButton('Save plan');

  expect(
    await screen.findByText('Choose another plan, or a start date'),
  ).toBeOnTheScreen();
});

it('previews the current plan from a start date', async () => {
  const requests = mockResponse(PREVIEW_ROUTE, buildChangePreview());
  mockDeskMember({ planId: plan.id });
  await renderForm();

  await chooseDate('Start date', 18);

  await screen.findByText('Effect on Fieldnote');
  expect(requests).toMatchObject([
    { body: { planId: plan.id, planStartDate: '2027-02-18' } },
  ]);
});
