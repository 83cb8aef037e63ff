import AnnounceGuestScreen from '../../screens/guests/AnnounceGuestScreen';
import DeskGuestsScreen from '../../screens/guests/desk/DeskGuestsScreen';
import GuestsScreen from '../../screens/guests/GuestsScreen';

export const GUEST_ROUTES = [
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
];

export const DESK_GUEST_ROUTES = [
  { name: 'DeskGuests', component: DeskGuestsScreen, title: "Today's guests" },
];
