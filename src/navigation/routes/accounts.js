import DeleteAccountScreen from '../../screens/accounts/DeleteAccountScreen';
import CenterSettingsScreen from '../../screens/accounts/desk/CenterSettingsScreen';
import ChangePlanScreen from '../../screens/accounts/desk/ChangePlanScreen';
import CompanyEndDateScreen from '../../screens/accounts/desk/CompanyEndDateScreen';
import CompanyMembersScreen from '../../screens/accounts/desk/CompanyMembersScreen';
import CompanyTodosScreen from '../../screens/accounts/desk/CompanyTodosScreen';
import DeskCompanyScreen from '../../screens/accounts/desk/DeskCompanyScreen';
import DeskMemberScreen from '../../screens/accounts/desk/DeskMemberScreen';
import DeskMembersScreen from '../../screens/accounts/desk/DeskMembersScreen';
import DeskSettingsScreen from '../../screens/accounts/desk/DeskSettingsScreen';
import EditCompanyScreen from '../../screens/accounts/desk/EditCompanyScreen';
import EditMemberScreen from '../../screens/accounts/desk/EditMemberScreen';
import EditSubscriptionScreen from '../../screens/accounts/desk/EditSubscriptionScreen';
import ImportMembersScreen from '../../screens/accounts/desk/ImportMembersScreen';
import InviteMemberScreen from '../../screens/accounts/desk/InviteMemberScreen';
import InviteStaffScreen from '../../screens/accounts/desk/InviteStaffScreen';
import MemberEndDateScreen from '../../screens/accounts/desk/MemberEndDateScreen';
import MoveMemberScreen from '../../screens/accounts/desk/MoveMemberScreen';
import NewMonthlyItemScreen from '../../screens/accounts/desk/NewMonthlyItemScreen';
import PendingItemEditorScreen from '../../screens/accounts/desk/PendingItemEditorScreen';
import StaffRightsScreen from '../../screens/accounts/desk/StaffRightsScreen';
import StaffScreen from '../../screens/accounts/desk/StaffScreen';
import EditProfileScreen from '../../screens/accounts/EditProfileScreen';
import SettingsScreen from '../../screens/accounts/SettingsScreen';

export const ACCOUNT_ROUTES = {
  Settings: { screen: SettingsScreen, title: 'Profile' },
  EditProfile: { screen: EditProfileScreen, title: 'Edit profile' },
  DeleteAccount: { screen: DeleteAccountScreen, title: 'Delete account' },
};

export const DESK_ACCOUNT_ROUTES = {
  DeskCompany: { screen: DeskCompanyScreen, title: 'Company' },
  CompanyMembers: { screen: CompanyMembersScreen, title: 'People' },
  EditCompany: { screen: EditCompanyScreen, title: 'Edit company' },
  CompanyEndDate: {
    screen: CompanyEndDateScreen,
    title: 'Last day',
    permission: 'billing',
  },
  CompanyTodos: {
    screen: CompanyTodosScreen,
    title: 'Companies to review',
    permission: 'billing',
  },
  NewMonthlyItem: {
    screen: NewMonthlyItemScreen,
    title: 'New monthly item',
    permission: 'billing',
  },
  EditSubscription: {
    screen: EditSubscriptionScreen,
    title: 'Change dates',
    permission: 'billing',
  },
  PendingItemEditor: { screen: PendingItemEditorScreen, title: 'New charge' },
  DeskMembers: { screen: DeskMembersScreen, title: 'People' },
  DeskMember: { screen: DeskMemberScreen, title: 'Member' },
  EditMember: { screen: EditMemberScreen, title: 'Edit member' },
  ChangePlan: {
    screen: ChangePlanScreen,
    title: 'Change plan',
    permission: 'billing',
  },
  MoveMember: {
    screen: MoveMemberScreen,
    title: 'Move member',
    permission: 'billing',
  },
  MemberEndDate: {
    screen: MemberEndDateScreen,
    title: 'Last day',
    permission: 'billing',
  },
  InviteMember: { screen: InviteMemberScreen, title: 'Invite a member' },
  ImportMembers: {
    screen: ImportMembersScreen,
    title: 'Import members',
    permission: 'billing',
  },
  DeskSettings: { screen: DeskSettingsScreen, title: 'Desk settings' },
  Staff: { screen: StaffScreen, title: 'Staff', permission: 'admin' },
  InviteStaff: {
    screen: InviteStaffScreen,
    title: 'Invite staff',
    permission: 'admin',
  },
  StaffRights: {
    screen: StaffRightsScreen,
    title: 'Staff rights',
    permission: 'admin',
  },
  CenterSettings: {
    screen: CenterSettingsScreen,
    title: 'Center settings',
    permission: 'admin',
  },
};
