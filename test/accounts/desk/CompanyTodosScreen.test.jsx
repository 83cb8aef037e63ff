import { screen } from '@testing-library/react-native';
import CompanyTodosScreen from '../../../src/screens/accounts/desk/CompanyTodosScreen';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import {
  renderLoadedDeskScreen,
  renderDeskScreen,
} from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const ROUTE = 'GET /desk/company-todos';

beforeEach(() => {
  mockResponse(
    ROUTE,
    buildPage([
      {
        id: 'company-1',
        name: 'Fieldnote',
        causes: [{ reason: 'end_date_passed', memberName: 'Maya Okafor' }],
        balance: '150.80',
        credit: '12.00',
        deposit: '940.00',
      },
    ]),
  );
});

it('shows the cause, balance, credit and deposit', async () => {
  await renderLoadedDeskScreen(CompanyTodosScreen);

  expect(
    screen.getByText("Maya Okafor's last day has passed."),
  ).toBeOnTheScreen();
  expect(screen.getByText('$150.80')).toBeOnTheScreen();
  expect(screen.getByText('$12.00')).toBeOnTheScreen();
  expect(screen.getByText('$940.00')).toBeOnTheScreen();
});

it('removes a company that is marked done', async () => {
  const requests = mockResponse('DELETE /desk/companies/{companyId}/todos');
  renderDeskScreen(CompanyTodosScreen);
  await pressButton('Mark done: Fieldnote');
  mockResponse(ROUTE, buildPage([]));

  await pressButton("Yes, it's done");

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ params: { companyId: 'company-1' } }]);
});
