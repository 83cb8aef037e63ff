import { screen, waitFor } from '@testing-library/react-native';
import InviteMemberScreen from '../../../src/screens/accounts/desk/InviteMemberScreen';
import { buildProfile } from '../../factories/home';
import { buildPage } from '../../factories/page';
import { mockError, mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { fillFields, pressButton } from '../../support/userActions';

async function submitInvitation() {
  mockResponse('GET /desk/plans', buildPage([]));
  const view = renderScreen(InviteMemberScreen);
  fillFields({
    'E-mail': 'maya@example.com',
    Name: 'Maya Okafor',
    Company: 'Fieldnote',
  });
  await pressButton('Send invitation');
  return view;
}

it('closes once the invitation is sent', async () => {
  mockResponse('POST /desk/members', buildProfile());

  const { isScreenOpen } = await submitInvitation();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
});

it('keeps the input when the address is already invited', async () => {
  mockError('POST /desk/members', 409, 'email_taken', 'email');

  await submitInvitation();

  expect(
    await screen.findByText('Someone with this address is already invited'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Okafor');
});
