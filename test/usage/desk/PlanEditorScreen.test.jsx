import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SERVICES } from '../../../src/components/usage/services';
import PlanEditorScreen from '../../../src/screens/usage/desk/PlanEditorScreen';
import { buildPage } from '../../factories/page';
import { buildPlan } from '../../factories/usage';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

const params = { planId: 'plan-1' };

beforeEach(() => {
  mockResponse('GET /desk/plans', buildPage([buildPlan()]));
});

it('creates a plan with four allowances', async () => {
  const requests = mockResponse('POST /desk/plans', buildPlan());
  const { isScreenOpen } = await renderLoadedDeskScreen(PlanEditorScreen);
  fillFields({ Name: 'Flex', 'Monthly fee': '120' });
  for (const { name, unit } of Object.values(SERVICES)) {
    fillFields({
      [`${name} included`]: '0',
      [`Price per extra ${unit}`]: '1,50',
    });
  }

  await pressButton('Save plan');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body.allowances).toEqual(
    Object.keys(SERVICES).map(serviceCode => ({
      serviceCode,
      included: '0',
      unitPrice: '1.50',
    })),
  );
});

it('saves blank allowance fields as zero', async () => {
  const requests = mockResponse('POST /desk/plans', buildPlan());
  await renderLoadedDeskScreen(PlanEditorScreen);
  fillFields({
    Name: 'Flex',
    'Monthly fee': '120',
    'Room hours included': '2.5',
  });

  await pressButton('Save plan');

  await screen.findByText('Flex saved');
  expect(requests[0].body.allowances.slice(0, 2)).toMatchObject([
    { included: '2.5', unitPrice: '0' },
    { included: '0', unitPrice: '0' },
  ]);
});

it('saves an edit to the given plan', async () => {
  const requests = mockResponse('PUT /desk/plans/{planId}', buildPlan());
  const { isScreenOpen } = await renderLoadedDeskScreen(PlanEditorScreen, {
    params,
  });
  fillFields({ 'Monthly fee': '500' });

  await pressButton('Save plan');
  await screen.findByText('Charge 3 members $500.00 a month?');
  await pressButton('Change the fee');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0]).toMatchObject({
    params: { planId: 'plan-1' },
    body: { name: 'Private Office', monthlyFee: '500' },
  });
});

it.each([
  ['Price per extra copy', '-1', "Can't be negative"],
  ['Guest passes included', '2.5', 'Enter a whole number'],
  ['Copies included', '999999', 'Must be under 100,000'],
])('shows a field error when %s is %s', async (label, text, expectedText) => {
  await renderLoadedDeskScreen(PlanEditorScreen, { params });
  fillFields({ [label]: text });

  await pressButton('Save plan');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says that the name is taken', async () => {
  mockError('PUT /desk/plans/{planId}', 409, 'plan_name_taken', 'name');
  await renderLoadedDeskScreen(PlanEditorScreen, { params });

  await pressButton('Save plan');

  expect(
    await screen.findByText('Another plan has this name'),
  ).toBeOnTheScreen();
});

it('disables saving offline', async () => {
  await renderLoadedDeskScreen(PlanEditorScreen, { params });

  setOffline();

  expect(
    await screen.findByRole('button', { name: 'Save plan' }),
  ).toBeDisabled();
});

it('says who is affected by an edit, and from when', async () => {
  await renderLoadedDeskScreen(PlanEditorScreen, { params });

  expect(screen.getByText('3 members are on this plan')).toBeOnTheScreen();
  expect(screen.getByText(/^Changes apply from February 1/)).toBeOnTheScreen();
});

it('archives a plan', async () => {
  const requests = mockResponse('PUT /desk/plans/{planId}', buildPlan());
  await renderLoadedDeskScreen(PlanEditorScreen, { params });
  fireEvent(screen.getByLabelText('Archived'), 'valueChange', true);

  await pressButton('Save plan');

  await screen.findByText('Private Office saved');
  expect(requests[0].body.archived).toBe(true);
});
