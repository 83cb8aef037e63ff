import DeleteAccountScreen from '../../screens/accounts/DeleteAccountScreen';
import EditProfileScreen from '../../screens/accounts/EditProfileScreen';
import SettingsScreen from '../../screens/accounts/SettingsScreen';
import AnnounceGuestScreen from '../../screens/guests/AnnounceGuestScreen';
import DeskGuestsScreen from '../../screens/guests/desk/DeskGuestsScreen';
import GuestsScreen from '../../screens/guests/GuestsScreen';

export const PROFILE_ROUTES = [
  { name: 'Settings', component: SettingsScreen, title: 'Profile' },
  { name: 'EditProfile', component: EditProfileScreen, title: 'Edit profile' },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    title: 'Delete account',
  },
  {
    name: 'Guests',
    component: GuestsScreen,
    title: 'Your guests',
    path: 'guests',
  },
  {
    name: 'AnnounceGuest',
    component: AnnounceGuestScreen,
    title: 'Announce a guest',
  },
  {
    name: 'DeskGuests',
    component: DeskGuestsScreen,
    title: "Today's guests",
    staffOnly: true,
  },
];
