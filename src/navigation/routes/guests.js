import DeskGuestsScreen from '../../screens/desk/DeskGuestsScreen';
import AnnounceGuestScreen from '../../screens/guests/AnnounceGuestScreen';
import GuestsScreen from '../../screens/guests/GuestsScreen';
import DeleteAccountScreen from '../../screens/profile/DeleteAccountScreen';
import EditProfileScreen from '../../screens/profile/EditProfileScreen';
import SettingsScreen from '../../screens/profile/SettingsScreen';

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
