import SettingsScreen from '../../screens/profile/SettingsScreen';

export const PROFILE_ROUTES = [
  { name: 'Settings', component: SettingsScreen, title: 'Profile' },
];
