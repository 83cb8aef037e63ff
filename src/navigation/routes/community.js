import BlockedMembersScreen from '../../screens/community/BlockedMembersScreen';
import ChatScreen from '../../screens/community/ChatScreen';
import ConversationsScreen from '../../screens/community/ConversationsScreen';
import DeskReportsScreen from '../../screens/community/desk/DeskReportsScreen';
import MemberProfileScreen from '../../screens/community/MemberProfileScreen';

export const COMMUNITY_ROUTES = [
  { name: 'MemberProfile', component: MemberProfileScreen, title: 'Profile' },
  { name: 'Conversations', component: ConversationsScreen, title: 'Chats' },
  {
    name: 'Chat',
    component: ChatScreen,
    title: 'Chat',
    path: 'chats/:memberId',
  },
  {
    name: 'BlockedMembers',
    component: BlockedMembersScreen,
    title: 'Blocked members',
  },
];

export const DESK_COMMUNITY_ROUTES = [
  {
    name: 'DeskReports',
    component: DeskReportsScreen,
    title: 'Reported messages',
  },
];
