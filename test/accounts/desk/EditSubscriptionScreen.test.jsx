import { screen, waitFor } from '@testing-library/react-native';
import EditSubscriptionScreen from '../../../src/screens/accounts/desk/EditSubscriptionScreen';
import {
  buildChangePreview,
  buildSubscription,
} from '../../factories/companies';
import { mockResponse } from '../../support/mockApi';
import { mockCompany } from '../../support/mockRecords';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import {
  chooseDate,
  chooseMenuAction,
  pressButton,
} from '../../support/userActions';

const PATH = '/desk/subscriptions/{subscriptionId}';

function renderForm(overrides) {
  mockCompany({ subscriptions: [buildSubscription(overrides)] });
  mockResponse(`POST ${PATH}/preview`, buildChangePreview([]));
  return renderLoadedDeskScreen(EditSubscriptionScreen, {
    params: { companyId: 'company-1', subscriptionId: 'subscription-1' },
  });
}

it('saves an end date after showing its effect', async () => {
  const requests = mockResponse(`PATCH ${PATH}`, buildSubscription());
  await renderForm();
  mockResponse(`POST ${PATH}/preview`, buildChangePreview());
  await chooseDate('End date', 20);
  await screen.findByText('Effect on Fieldnote');

  await pressButton('Save dates');

  await screen.findByText('Dates saved');
  expect(requests[0].body).toEqual({
    startDate: '2027-02-03',
    endDate: '2027-02-20',
    version: 1,
  });
});

it('refuses an end before the start', async () => {
  await renderForm();
  await chooseDate('End date', 2);

  await pressButton('Save dates');

  expect(
    await screen.findByText("Can't be before the start date"),
  ).toBeOnTheScreen();
});

it('explains an earlier end that comes from a last day', async () => {
  await renderForm({ effectiveEndDate: '2027-03-10' });

  expect(screen.getByText(/isn't charged after Mar 10/)).toBeOnTheScreen();
});

it('removes the item after showing the effect', async () => {
  mockResponse(`POST ${PATH}/removal/preview`, buildChangePreview());
  const requests = mockResponse(`DELETE ${PATH}`);
  const { isScreenOpen } = await renderForm();
  await chooseMenuAction('Remove item');
  await screen.findByText('Effect on Fieldnote');

  await pressButton('Remove for good');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests).toHaveLength(1);
});
