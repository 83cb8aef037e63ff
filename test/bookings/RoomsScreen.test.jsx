import { screen } from '@testing-library/react-native';
import RoomsScreen from '../../src/screens/bookings/RoomsScreen';
import {
  TODAY,
  buildAvailability,
  buildRange,
  buildRoom,
} from '../factories/bookings';
import { buildCenter, buildHome, buildStaffHome } from '../factories/home';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton, pressControl } from '../support/userActions';

const rooms = buildPage([buildRoom()]);

async function chooseFilter(label, optionTitle) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl('radio', optionTitle);
}

beforeEach(() => {
  mockResponse(
    'GET /availability',
    buildAvailability([buildRange('10:00', '11:00', TODAY)], TODAY),
  );
});

it('shows the loaded content', async () => {
  mockResponse('GET /rooms', rooms);

  renderScreen(RoomsScreen);

  expect(await screen.findByText('Studio')).toBeOnTheScreen();
});

it('lists the times that are neither past nor booked', async () => {
  mockResponse('GET /rooms', rooms);

  renderScreen(RoomsScreen);

  expect(await screen.findByText('11:00–20:00')).toBeOnTheScreen();
});

it('opens the grid with the filtered start and length', async () => {
  mockResponse('GET /rooms', rooms);
  const { navigations } = renderScreen(RoomsScreen);
  await chooseFilter('Start', '14:00');
  await chooseFilter('Length', '2 hours');

  await pressButton('14:00–20:00 in Studio');

  expect(navigations[0].params.range).toEqual(
    buildRange('14:00', '16:00', TODAY),
  );
});

it('names the filter that excludes every room', async () => {
  mockResponse('GET /rooms', rooms);
  renderScreen(RoomsScreen);
  await chooseFilter('People', '6+ people');

  await chooseFilter('Start', '10:30');

  expect(screen.getByText('Try another start.')).toBeOnTheScreen();
});

it.each([
  [1.5, 'Uses 1.5× hours'],
  [0, 'Uses no hours'],
])('labels a multiplier of %d', async (hoursMultiplier, expectedLabel) => {
  mockResponse('GET /rooms', buildPage([buildRoom({ hoursMultiplier })]));

  renderScreen(RoomsScreen);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

describe('on a closed weekday', () => {
  const center = buildCenter({ closedWeekdays: ['wednesday', 'thursday'] });

  it('leads a member to the next open day', async () => {
    mockResponse('GET /rooms', rooms);
    renderScreen(RoomsScreen, { home: { ...buildHome(), center } });

    await pressButton('See Friday, Feb 12');

    expect(await screen.findByText('Studio')).toBeOnTheScreen();
  });

  it('shows staff the free times', async () => {
    mockResponse('GET /rooms', rooms);

    renderScreen(RoomsScreen, { home: { ...buildStaffHome(), center } });

    expect(await screen.findByText('11:00–20:00')).toBeOnTheScreen();
  });
});

it('explains an empty room list', async () => {
  mockResponse('GET /rooms', buildPage([]));

  renderScreen(RoomsScreen);

  expect(await screen.findByText('No rooms yet')).toBeOnTheScreen();
});
