import CenterSettingsScreen from '../../screens/desk/CenterSettingsScreen';
import ChangePlanScreen from '../../screens/desk/ChangePlanScreen';
import DeskMemberScreen from '../../screens/desk/DeskMemberScreen';
import DeskMembersScreen from '../../screens/desk/DeskMembersScreen';
import EditMemberScreen from '../../screens/desk/EditMemberScreen';
import ImportMembersScreen from '../../screens/desk/ImportMembersScreen';
import InviteMemberScreen from '../../screens/desk/InviteMemberScreen';

export const MEMBER_ROUTES = [
  { name: 'DeskMembers', component: DeskMembersScreen, title: 'Members' },
  { name: 'DeskMember', component: DeskMemberScreen, title: 'Member' },
  { name: 'EditMember', component: EditMemberScreen, title: 'Edit member' },
  { name: 'ChangePlan', component: ChangePlanScreen, title: 'Change plan' },
  {
    name: 'InviteMember',
    component: InviteMemberScreen,
    title: 'Invite a member',
  },
  {
    name: 'ImportMembers',
    component: ImportMembersScreen,
    title: 'Import members',
  },
  {
    name: 'CenterSettings',
    component: CenterSettingsScreen,
    title: 'Center settings',
  },
].map(route => ({ ...route, staffOnly: true }));
