import { screen } from '@testing-library/react-native';
import DeskGuestsScreen from '../../../src/screens/guests/desk/DeskGuestsScreen';
import { buildMemberSummary } from '../../factories/accounts';
import { buildGuest } from '../../factories/guests';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen, setOffline } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

const CHECK_IN_ROUTE = 'POST /desk/guests/{guestId}/check-in';
const guestPage = buildPage([buildGuest({ member: buildMemberSummary() })]);

function renderGuests(page = guestPage) {
  mockResponse('GET /desk/guests', page);
  renderScreen(DeskGuestsScreen);
}

it('shows the loaded content', async () => {
  mockResponse('GET /desk/guests', guestPage);

  renderScreen(DeskGuestsScreen);

  expect(await screen.findByText('Visiting Maya Okafor')).toBeOnTheScreen();
});

it('has an empty state', async () => {
  renderGuests(buildPage([]));

  expect(await screen.findByText('No guests today')).toBeOnTheScreen();
});

it('checks a guest in', async () => {
  mockResponse(CHECK_IN_ROUTE, buildGuest({ status: 'arrived' }));
  renderGuests();

  await pressButton('Check in Marcus Webb');

  expect(
    await screen.findByText('Marcus Webb is checked in'),
  ).toBeOnTheScreen();
});

it('explains that the host has cancelled', async () => {
  mockError(CHECK_IN_ROUTE, 409, 'guest_not_expected');
  renderGuests();

  await pressButton('Check in Marcus Webb');

  expect(await screen.findByText(/no longer expected/)).toBeOnTheScreen();
});

it('disables Check in when offline', async () => {
  renderGuests();
  const button = await screen.findByLabelText('Check in Marcus Webb');

  setOffline();

  expect(button).toBeDisabled();
});
