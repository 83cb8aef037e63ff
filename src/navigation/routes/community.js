import BlockedMembersScreen from '../../screens/community/BlockedMembersScreen';
import ChatScreen from '../../screens/community/ChatScreen';
import ConversationsScreen from '../../screens/community/ConversationsScreen';
import DeskReportsScreen from '../../screens/community/desk/DeskReportsScreen';
import MemberProfileScreen from '../../screens/community/MemberProfileScreen';

export const COMMUNITY_ROUTES = {
  MemberProfile: { screen: MemberProfileScreen, title: 'Profile' },
  Conversations: { screen: ConversationsScreen, title: 'Chats' },
  Chat: { screen: ChatScreen, title: 'Chat', path: 'chats/:memberId' },
  BlockedMembers: { screen: BlockedMembersScreen, title: 'Blocked members' },
};

export const DESK_COMMUNITY_ROUTES = {
  DeskReports: { screen: DeskReportsScreen, title: 'Reported messages' },
};
