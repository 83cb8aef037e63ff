import { screen, waitFor } from '@testing-library/react-native';
import CodeEntryScreen from '../../src/screens/auth/CodeEntryScreen';
import { useSessionStore } from '../../src/stores/sessionStore';
import { buildProfile } from '../factories/home';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

const params = { email: 'ana@example.com', resendDelaySeconds: 30 };

it('signs in as soon as six digits are pasted', async () => {
  mockResponse('POST /auth/verify', {
    token: 'token-1',
    member: buildProfile(),
  });
  renderScreen(CodeEntryScreen, { params });

  fillFields({ '6-digit code': '481 627' });

  await waitFor(() => expect(useSessionStore.getState().token).toBe('token-1'));
});

it('explains an incorrect code', async () => {
  mockError('POST /auth/verify', 422, 'incorrect_code', 'code');
  renderScreen(CodeEntryScreen, { params });

  fillFields({ '6-digit code': '000000' });

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('sends a new code after the delay', async () => {
  mockResponse('POST /auth/code', { resendDelaySeconds: 1 });
  renderScreen(CodeEntryScreen, {
    params: { ...params, resendDelaySeconds: 1 },
  });

  await pressButton('Send a new code');

  expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
});

it('empties the field after an incorrect code', async () => {
  mockError('POST /auth/verify', 422, 'incorrect_code', 'code');
  renderScreen(CodeEntryScreen, { params });

  fillFields({ '6-digit code': '000000' });

  await screen.findByText(/That code isn't right/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps a code that the server could not check', async () => {
  mockError('POST /auth/verify', 500, 'server_error');
  renderScreen(CodeEntryScreen, { params });

  fillFields({ '6-digit code': '481627' });

  await screen.findByText(/Something went wrong/);
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('481627');
});
