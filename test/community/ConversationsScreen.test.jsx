import { screen } from '@testing-library/react-native';
import ConversationsScreen from '../../src/screens/community/ConversationsScreen';
import { buildConversation, buildOwnMessage } from '../factories/community';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

it('shows the loaded content', async () => {
  mockResponse(
    'GET /conversations',
    buildPage([buildConversation({ lastMessage: buildOwnMessage() })]),
  );

  renderScreen(ConversationsScreen);

  expect(await screen.findByText('You: Message 1')).toBeOnTheScreen();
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
