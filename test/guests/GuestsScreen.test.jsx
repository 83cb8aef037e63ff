import { screen } from '@testing-library/react-native';
import GuestsScreen from '../../src/screens/guests/GuestsScreen';
import { buildGuest } from '../factories/guests';
import { buildPage } from '../factories/page';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { chooseMenuAction, pressButton } from '../support/userActions';

function renderGuests(guests) {
  mockResponse('GET /guests', buildPage(guests));
  renderScreen(GuestsScreen);
}

async function cancelVisit() {
  renderGuests([buildGuest()]);
  await chooseMenuAction('Cancel this visit', 'Marcus Webb');
  await pressButton('Cancel visit');
}

it('shows the loaded content', async () => {
  mockResponse('GET /guests', buildPage([buildGuest()]));

  renderScreen(GuestsScreen);

  expect(await screen.findByText('Expected at 14:30')).toBeOnTheScreen();
});

it('counts the guests', async () => {
  renderGuests([buildGuest(), buildGuest({ id: 'guest-2' })]);

  expect(await screen.findByText('2 guests')).toBeOnTheScreen();
});

it('has an empty state', async () => {
  renderGuests([]);

  expect(await screen.findByText('No upcoming guests')).toBeOnTheScreen();
});

it('marks a guest who did not come on the day', async () => {
  renderGuests([buildGuest({ expectedAt: '2027-02-09T23:45:00-05:00' })]);

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
});

it('cancels a visit after asking', async () => {
  const requests = mockResponse(
    'POST /guests/{guestId}/cancel',
    buildGuest({ status: 'cancelled' }),
  );

  await cancelVisit();

  await screen.findByText('Visit cancelled');
  expect(requests[0].params).toEqual({ guestId: 'guest-1' });
});

it('explains that an arrived guest cannot be cancelled', async () => {
  mockError('POST /guests/{guestId}/cancel', 409, 'guest_arrived');

  await cancelVisit();

  expect(await screen.findByText(/already checked in/)).toBeOnTheScreen();
});
