import { screen, waitFor } from '@testing-library/react-native';
import RoomEditorScreen from '../../../src/screens/bookings/desk/RoomEditorScreen';
import { buildRoom } from '../../factories/bookings';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen, setOffline } from '../../support/renderScreen';
import {
  chooseMenuAction,
  fillFields,
  pressButton,
} from '../../support/userActions';

const room = buildRoom({ photoUrl: '/rooms/room-1/photos/1' });
const params = { roomId: room.id };

beforeEach(() => {
  mockResponse('GET /desk/rooms', buildPage([room]));
});

it('creates a room with a list of amenities', async () => {
  const requests = mockResponse('POST /desk/rooms', buildRoom());
  await renderLoadedDeskScreen(RoomEditorScreen);
  fillFields({
    Name: 'Studio',
    Capacity: '6',
    Amenities: 'Screen, , Daylight ',
  });

  await pressButton('Save room');

  await screen.findByText('Studio saved');
  expect(requests[0].body).toEqual({
    name: 'Studio',
    capacity: 6,
    amenities: ['Screen', 'Daylight'],
    hoursMultiplier: '1',
    active: true,
  });
});

it('refuses a capacity of zero', async () => {
  await renderLoadedDeskScreen(RoomEditorScreen, { params });
  fillFields({ Capacity: '0' });

  await pressButton('Save room');

  expect(
    await screen.findByText('Enter a number from 1 to 999'),
  ).toBeOnTheScreen();
});

it('refuses a multiplier above 10', async () => {
  await renderLoadedDeskScreen(RoomEditorScreen, { params });
  fillFields({ 'Hours multiplier': '10,5' });

  await pressButton('Save room');

  expect(
    await screen.findByText('Enter a number from 0 to 10'),
  ).toBeOnTheScreen();
});

it('leaves out the multiplier without the billing permission', async () => {
  await renderLoadedDeskScreen(RoomEditorScreen, { params, permissions: [] });

  expect(screen.queryByLabelText('Hours multiplier')).not.toBeOnTheScreen();
});

it('reports a saved room and its failed photo apart', async () => {
  mockResponse('POST /desk/rooms', buildRoom());
  mockError('PUT /desk/rooms/{roomId}/photo', 500, 'server_error');
  const photoPicker = { pickPhoto: async () => ({ uri: 'file:///photo.jpg' }) };
  await renderLoadedDeskScreen(RoomEditorScreen, {
    deviceServices: { photoPicker },
  });
  fillFields({ Name: 'Studio', Capacity: '6' });
  await pressButton('Gallery');

  await pressButton('Save room');

  expect(await screen.findByText('Studio saved')).toBeOnTheScreen();
  expect(
    screen.getByText("“Save photo of Studio” didn't go through"),
  ).toBeOnTheScreen();
});

it('deletes a removed photo on saving', async () => {
  mockResponse('PUT /desk/rooms/{roomId}', room);
  const requests = mockResponse('DELETE /desk/rooms/{roomId}/photo');
  await renderLoadedDeskScreen(RoomEditorScreen, { params });
  await pressButton('Remove photo');

  await pressButton('Save room');

  await screen.findByText('Studio saved');
  expect(requests).toHaveLength(1);
});

it('closes a changed form after deleting the room', async () => {
  mockResponse('DELETE /desk/rooms/{roomId}');
  const { isScreenOpen } = await renderLoadedDeskScreen(RoomEditorScreen, {
    params,
  });
  fillFields({ Name: 'Old studio' });
  await chooseMenuAction('Delete room');

  await pressButton('Delete for good');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('explains that a room with bookings cannot be deleted', async () => {
  mockError('DELETE /desk/rooms/{roomId}', 409, 'room_has_bookings');
  await renderLoadedDeskScreen(RoomEditorScreen, { params });
  await chooseMenuAction('Delete room');

  await pressButton('Delete for good');

  expect(await screen.findByText(/has upcoming bookings/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete for good')).not.toBeOnTheScreen();
});

it('disables Save room when offline', async () => {
  await renderLoadedDeskScreen(RoomEditorScreen, { params });

  setOffline();

  expect(screen.getByRole('button', { name: 'Save room' })).toBeDisabled();
});
