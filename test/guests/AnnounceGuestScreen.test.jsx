import { screen, waitFor } from '@testing-library/react-native';
import AnnounceGuestScreen from '../../src/screens/guests/AnnounceGuestScreen';
import { useClockStore } from '../../src/stores/clockStore';
import { buildGuest } from '../factories/guests';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { fillFields, pressButton, pressControl } from '../support/userActions';

it("sends the chosen time as the center's wall-clock time", async () => {
  const requests = mockResponse('POST /guests', buildGuest());
  const { isScreenOpen } = renderScreen(AnnounceGuestScreen);
  fillFields({ "Guest's name": 'Marcus Webb' });
  await pressButton('Time: 10:00');
  await pressControl('radio', '14');
  await pressControl('radio', '14:30');

  await pressButton('Tell reception');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    name: 'Marcus Webb',
    expectedAt: '2027-02-10T14:30',
  });
});

it('suggests tomorrow in the last hour of the day', () => {
  useClockStore.setState({ now: Date.parse('2027-02-10T23:20:00-05:00') });

  renderScreen(AnnounceGuestScreen);

  expect(screen.getByText('Feb 11, 2027')).toBeOnTheScreen();
});

it('requires a name', async () => {
  renderScreen(AnnounceGuestScreen);

  await pressButton('Tell reception');

  expect(await screen.findByText("Enter your guest's name")).toBeOnTheScreen();
});

it('keeps the name when the time has passed', async () => {
  mockError('POST /guests', 422, 'guest_time_passed', 'expectedAt');
  renderScreen(AnnounceGuestScreen);
  fillFields({ "Guest's name": 'Marcus Webb' });

  await pressButton('Tell reception');

  await screen.findByText('That time has already passed');
  expect(screen.getByDisplayValue('Marcus Webb')).toBeOnTheScreen();
});
