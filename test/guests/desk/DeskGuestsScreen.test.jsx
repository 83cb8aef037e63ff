import { screen } from '@testing-library/react-native';
import DeskGuestsScreen from '../../../src/screens/guests/desk/DeskGuestsScreen';
import { buildDeskGuest, buildGuest } from '../../factories/guests';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderDeskScreen, setOffline } from '../../support/renderScreen';
import {
  chooseMenuAction,
  pressButton,
  pressControl,
} from '../../support/userActions';

const CHECK_IN_ROUTE = 'POST /desk/guests/{guestId}/check-in';
const UNDO_ROUTE = 'DELETE /desk/guests/{guestId}/check-in';
const guest = buildDeskGuest();

function renderGuests(guests = [guest]) {
  const page = { ...buildPage(guests), guestCount: guests.length };
  const requests = mockResponse('GET /desk/guests', page);
  renderDeskScreen(DeskGuestsScreen);
  return requests;
}

it('names the host and their company', async () => {
  renderGuests();

  expect(await screen.findByText('Visiting Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Fieldnote')).toBeOnTheScreen();
});

it("lists another day's guests without Check in", async () => {
  const requests = renderGuests([
    buildDeskGuest({ expectedAt: '2027-02-11T10:00:00-05:00' }),
  ]);

  await pressControl('radio', 'Thursday, February 11');

  await screen.findByText('Tomorrow · 1 guest');
  expect(requests.at(-1).query).toEqual({ date: '2027-02-11' });
  expect(screen.queryByText('Check in')).not.toBeOnTheScreen();
});

it('has an empty state', async () => {
  renderGuests([]);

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

it('sends the price that the row shows', async () => {
  const requests = mockResponse(
    CHECK_IN_ROUTE,
    buildGuest({ status: 'arrived' }),
  );
  renderGuests();
  await screen.findByText('Extra pass: $12.00 plus tax');

  await pressButton('Check in Marcus Webb');

  await screen.findByText('Marcus Webb is checked in');
  expect(requests[0].body).toEqual({ expectedAmount: '12.00' });
});

it('undoes a check-in from its toast', async () => {
  mockResponse(CHECK_IN_ROUTE, buildGuest({ status: 'arrived' }));
  const requests = mockResponse(UNDO_ROUTE, buildGuest());
  renderGuests();
  await pressButton('Check in Marcus Webb');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(requests[0].params).toEqual({ guestId: guest.id });
});

it('undoes an earlier check-in from its row', async () => {
  const requests = mockResponse(UNDO_ROUTE, buildGuest());
  const checkIn = {
    status: 'arrived',
    checkedInAt: '2027-02-10T08:00:00-05:00',
    overageAmount: null,
    isUndoable: true,
  };
  renderGuests([buildDeskGuest(checkIn)]);
  await chooseMenuAction('Undo check-in', 'Marcus Webb');

  await pressButton('Mark as not arrived');

  await screen.findByText('Marcus Webb is expected again');
  expect(requests[0].params).toEqual({ guestId: guest.id });
});

it('has no menu for a check-in that cannot be undone', async () => {
  renderGuests([buildDeskGuest({ status: 'arrived', isUndoable: false })]);

  await screen.findByText('Visiting Maya Okafor');

  expect(screen.queryByLabelText(/^More actions/)).not.toBeOnTheScreen();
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

it('accepts no charge for a guest whose row shows no price', async () => {
  const requests = mockResponse(CHECK_IN_ROUTE, buildGuest());
  renderGuests([buildDeskGuest({ overageAmount: null })]);

  await pressButton(`Check in ${guest.name}`);

  await screen.findByText(`${guest.name} is checked in`);
  expect(requests[0].body).toEqual({ expectedAmount: '0.00' });
});
