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

export const ACCOUNT_ROUTES = {
  Settings: { screen: SettingsScreen, title: 'Profile' },
  EditProfile: { screen: EditProfileScreen, title: 'Edit profile' },
  DeleteAccount: { screen: DeleteAccountScreen, title: 'Delete account' },
};

export const DESK_ACCOUNT_ROUTES = {
  DeskMembers: { screen: DeskMembersScreen, title: 'Members' },
  DeskMember: { screen: DeskMemberScreen, title: 'Member' },
  EditMember: { screen: EditMemberScreen, title: 'Edit member' },
  ChangePlan: { screen: ChangePlanScreen, title: 'Change plan' },
  InviteMember: { screen: InviteMemberScreen, title: 'Invite a member' },
  ImportMembers: { screen: ImportMembersScreen, title: 'Import members' },
  CenterSettings: { screen: CenterSettingsScreen, title: 'Center settings' },
};
