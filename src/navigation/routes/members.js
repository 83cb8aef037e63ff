import InviteMemberScreen from '../../screens/desk/InviteMemberScreen';

export const MEMBER_ROUTES = [
  {
    name: 'InviteMember',
    component: InviteMemberScreen,
    title: 'Invite a member',
    staffOnly: true,
  },
];
