import { screen } from '@testing-library/react-native';
import BlockedMembersScreen from '../../src/screens/community/BlockedMembersScreen';
import { buildMemberSummary } from '../factories/accounts';
import { buildPage } from '../factories/page';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const BLOCKED_MEMBERS = buildPage([buildMemberSummary()]);

it('shows the loaded content', async () => {
  mockResponse('GET /blocks', BLOCKED_MEMBERS);

  renderScreen(BlockedMembersScreen);

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

it('shows the empty state after the last member is unblocked', async () => {
  mockResponse('GET /blocks', BLOCKED_MEMBERS);
  const requests = mockResponse('DELETE /blocks/{memberId}');
  renderScreen(BlockedMembersScreen);
  await screen.findByText('Maya Okafor');
  mockResponse('GET /blocks', buildPage([]));

  await pressButton('Unblock Maya Okafor');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(requests[0].params).toEqual({ memberId: 'member-2' });
});

it('shows why unblocking failed', async () => {
  mockResponse('GET /blocks', BLOCKED_MEMBERS);
  mockError('DELETE /blocks/{memberId}', 500, 'server_error');
  renderScreen(BlockedMembersScreen);

  await pressButton('Unblock Maya Okafor');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
