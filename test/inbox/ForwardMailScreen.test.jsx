import { screen, waitFor } from '@testing-library/react-native';
import ForwardMailScreen from '../../src/screens/inbox/ForwardMailScreen';
import { buildMailNotice } from '../factories/inbox';
import { mockError, mockResponse } from '../support/mockApi';
import { renderLoadedScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const route = 'POST /mail-notices/{mailNoticeId}/request';

async function submitAddress(forwardAddress = null) {
  mockResponse('GET /mail-notices/{mailNoticeId}', buildMailNotice());
  mockResponse('GET /mail-notices/last-forward-address', { forwardAddress });
  const view = await renderLoadedScreen(ForwardMailScreen, {
    params: { noticeId: 'notice-1' },
  });
  await pressButton('Ask to forward');
  return view;
}

it('requests forwarding to the last address and closes', async () => {
  const requests = mockResponse(route, buildMailNotice());

  const { isScreenOpen } = await submitAddress('7 Elm Street');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({
    action: 'forward',
    forwardAddress: '7 Elm Street',
  });
});

it('requires an address', async () => {
  await submitAddress();

  expect(await screen.findByText('Enter the address')).toBeOnTheScreen();
});

it('keeps the address when the request is refused', async () => {
  mockError(route, 409, 'mail_request_exists');

  await submitAddress('7 Elm Street');

  expect(
    await screen.findByText(/^You already have a request/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('7 Elm Street');
});
