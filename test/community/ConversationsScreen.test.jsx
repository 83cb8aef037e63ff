import { screen } from '@testing-library/react-native';
import ConversationsScreen from '../../src/screens/community/ConversationsScreen';
import { buildConversation, buildOwnMessage } from '../factories/community';
import { buildPage } from '../factories/page';
import { describeQueryStates } from '../support/describeQueryStates';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

describeQueryStates(ConversationsScreen, {
  route: 'GET /conversations',
  response: buildPage([buildConversation({ lastMessage: buildOwnMessage() })]),
  expectedText: 'You: Message 1',
});

it('shows the empty state', async () => {
  mockResponse('GET /conversations', buildPage([]));

  renderScreen(ConversationsScreen);

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

it('opens a conversation with unread messages', async () => {
  mockResponse(
    'GET /conversations',
    buildPage([buildConversation({ unreadCount: 2 })]),
  );
  const { navigations } = renderScreen(ConversationsScreen);

  await pressButton(/Maya Okafor · 2 unread/);

  expect(navigations).toEqual([
    { name: 'Chat', params: { memberId: 'member-2' } },
  ]);
});
