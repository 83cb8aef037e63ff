import { screen, waitFor } from '@testing-library/react-native';
import DeleteAccountScreen from '../../src/screens/accounts/DeleteAccountScreen';
import { startSession, useSessionStore } from '../../src/stores/sessionStore';
import { buildHome, buildProfile } from '../factories/home';
import { createFakePush } from '../fakes/createFakePush';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

async function confirmDeletion() {
  startSession({ token: 'token-1', memberId: 'member-1' });
  renderScreen(DeleteAccountScreen, {
    deviceServices: { push: createFakePush() },
  });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

it('signs out once the account is deleted', async () => {
  mockResponse('DELETE /me');

  await confirmDeletion();

  await waitFor(() =>
    expect(useSessionStore.getState().status).toBe('signedOut'),
  );
});

it('tells the last admin why it stays', async () => {
  mockError('DELETE /me', 409, 'last_staff');

  await confirmDeletion();

  expect(await screen.findByText(/one active admin/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedIn');
});

it('warns of an unpaid balance', () => {
  renderScreen(DeleteAccountScreen, { home: buildHome({ balance: '638.00' }) });

  expect(screen.getByText('$638.00 is still due')).toBeOnTheScreen();
});

it('warns of mail that is waiting', () => {
  renderScreen(DeleteAccountScreen, {
    home: buildHome({ waitingMailCount: 2 }),
  });

  expect(
    screen.getByText('2 mail items are still at reception'),
  ).toBeOnTheScreen();
});

it('is disabled offline', () => {
  renderScreen(DeleteAccountScreen);

  setOffline();

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

it.each([
  [true, 1],
  [false, 0],
])(
  'mentions the billing e-mail if isBillingContact is true: %s',
  (isBillingContact, expectedCount) => {
    renderScreen(DeleteAccountScreen, {
      home: buildHome({ member: buildProfile({ isBillingContact }) }),
    });

    expect(screen.queryAllByText(/ana@example.com becomes/)).toHaveLength(
      expectedCount,
    );
  },
);

it('says that a plan goes on while a colleague remains', () => {
  renderScreen(DeleteAccountScreen, {
    home: buildHome({ member: buildProfile({ planId: 'plan-1' }) }),
  });

  expect(screen.getByText(/until reception ends it/)).toBeOnTheScreen();
});
