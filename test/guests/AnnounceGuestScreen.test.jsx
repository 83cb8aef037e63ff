import { screen, waitFor } from '@testing-library/react-native';
import AnnounceGuestScreen from '../../src/screens/guests/AnnounceGuestScreen';
import { useClockStore } from '../../src/stores/clockStore';
import { buildGuest } from '../factories/guests';
import { buildHome, buildProfile } from '../factories/home';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { fillFields, pressButton, pressControl } from '../support/userActions';

async function renderPricedForm(options) {
  const view = renderScreen(AnnounceGuestScreen, options);
  await screen.findByText('$12.00 plus tax');
  return view;
}

async function chooseTomorrow() {
  await pressButton(/^Date:/);
  await pressButton(/ 11 February 2027/);
}

beforeEach(() => {
  mockResponse('POST /guests/preview', { overageAmount: '12.00' });
});

it("sends the chosen time as the center's wall-clock time, with the price", async () => {
  const requests = mockResponse('POST /guests', buildGuest());
  const { isScreenOpen } = await renderPricedForm();
  fillFields({ "Guest's name": 'Marcus Webb' });
  await pressButton('Time: 10:00');
  await pressControl('radio', '14');
  await pressControl('radio', '14:30');

  await pressButton('Tell reception');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    name: 'Marcus Webb',
    expectedAt: '2027-02-10T14:30',
    expectedAmount: '12.00',
  });
});

it('suggests tomorrow in the last hour of the day', async () => {
  useClockStore.setState({ now: Date.parse('2027-02-10T23:20:00-05:00') });

  await renderPricedForm();

  expect(screen.getByText('Feb 11, 2027')).toBeOnTheScreen();
});

it('requires a name', async () => {
  await renderPricedForm();

  await pressButton('Tell reception');

  expect(await screen.findByText("Enter your guest's name")).toBeOnTheScreen();
});

it('keeps the name when the time has passed', async () => {
  mockError('POST /guests', 422, 'guest_time_passed', 'expectedAt');
  await renderPricedForm();
  fillFields({ "Guest's name": 'Marcus Webb' });

  await pressButton('Tell reception');

  await screen.findByText('That time has already passed');
  expect(screen.getByDisplayValue('Marcus Webb')).toBeOnTheScreen();
});

it('shows the price of the chosen date', async () => {
  await renderPricedForm();
  const requests = mockResponse('POST /guests/preview', {
    overageAmount: '0.00',
  });

  await chooseTomorrow();

  expect(await screen.findByText('No extra charge')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ date: '2027-02-11' });
});

it('clears the error of the time once the date is corrected', async () => {
  mockError('POST /guests', 422, 'guest_time_passed', 'expectedAt');
  await renderPricedForm();
  fillFields({ "Guest's name": 'Marcus Webb' });
  await pressButton('Tell reception');
  await screen.findByText('That time has already passed');

  await chooseTomorrow();

  expect(
    screen.queryByText('That time has already passed'),
  ).not.toBeOnTheScreen();
});

it('promises no notice while notifications are off', async () => {
  const member = buildProfile({ notificationsEnabled: false });

  await renderPricedForm({ home: buildHome({ member }) });

  expect(screen.getByText(/^Your notifications are off/)).toBeOnTheScreen();
});
