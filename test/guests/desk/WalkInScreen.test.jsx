import { screen } from '@testing-library/react-native';
import WalkInScreen from '../../../src/screens/guests/desk/WalkInScreen';
import { buildGuest } from '../../factories/guests';
import { mockError, mockResponse } from '../../support/mockApi';
import { mockDeskMember } from '../../support/mockRecords';
import { renderDeskScreen } from '../../support/renderScreen';
import {
  chooseMember,
  fillFields,
  pressButton,
} from '../../support/userActions';

async function fillForm() {
  mockDeskMember();
  mockResponse('POST /desk/guests/preview', { overageAmount: '12.00' });
  renderDeskScreen(WalkInScreen);
  fillFields({ "Guest's name": 'Dana Whitfield' });
  const host = await chooseMember('Visiting');
  await screen.findByText('$12.00 plus tax');
  return host;
}

it('checks the guest in at the price that it shows', async () => {
  const requests = mockResponse('POST /desk/guests', buildGuest());
  const host = await fillForm();

  await pressButton('Check in and notify Maya');

  await screen.findByText('Dana Whitfield is checked in');
  expect(requests[0].body).toEqual({
    name: 'Dana Whitfield',
    memberId: host.id,
    expectedAmount: '12.00',
  });
});

it('keeps the name when saving fails', async () => {
  mockError('POST /desk/guests', 500, 'server_error');
  await fillForm();

  await pressButton('Check in and notify Maya');

  await screen.findByText('Something went wrong. Try again.');
  expect(screen.getByLabelText("Guest's name")).toHaveDisplayValue(
    'Dana Whitfield',
  );
});

it('asks for the name', async () => {
  renderDeskScreen(WalkInScreen);

  await pressButton('Check in');

  expect(await screen.findByText("Enter the guest's name")).toBeOnTheScreen();
});
