import DeleteAccountScreen from '../../screens/accounts/DeleteAccountScreen';
import CenterSettingsScreen from '../../screens/accounts/desk/CenterSettingsScreen';
import ChangePlanScreen from '../../screens/accounts/desk/ChangePlanScreen';
import DeskMemberScreen from '../../screens/accounts/desk/DeskMemberScreen';
import DeskMembersScreen from '../../screens/accounts/desk/DeskMembersScreen';
import EditMemberScreen from '../../screens/accounts/desk/EditMemberScreen';
import ImportMembersScreen from '../../screens/accounts/desk/ImportMembersScreen';
import InviteMemberScreen from '../../screens/accounts/desk/InviteMemberScreen';
import EditProfileScreen from '../../screens/accounts/EditProfileScreen';
import SettingsScreen from '../../screens/accounts/SettingsScreen';

export const ACCOUNT_ROUTES = [
  { name: 'Settings', component: SettingsScreen, title: 'Profile' },
  { name: 'EditProfile', component: EditProfileScreen, title: 'Edit profile' },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    title: 'Delete account',
  },
];

export const DESK_ACCOUNT_ROUTES = [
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
];
