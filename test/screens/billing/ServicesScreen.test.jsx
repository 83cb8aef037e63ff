import { screen } from '@testing-library/react-native';
import ServicesScreen from '../../../src/screens/billing/ServicesScreen';
import { buildServiceUsage, buildUsage } from '../../factories/usage';
import { describeQueryStates } from '../../support/describeQueryStates';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

describeQueryStates(ServicesScreen, {
  route: 'GET /usage',
  response: buildUsage(),
  expectedText: '8 h remaining',
});

it('says that overage is charged on the next invoice', async () => {
  mockResponse(
    'GET /usage',
    buildUsage({
      services: [
        buildServiceUsage({ overageQuantity: 2, overageAmount: '40.00' }),
      ],
    }),
  );

  renderScreen(ServicesScreen);

  expect(
    await screen.findByText('$40.00 · Charged on next invoice'),
  ).toBeOnTheScreen();
});
