import AnnounceGuestScreen from '../../screens/guests/AnnounceGuestScreen';
import DeskGuestsScreen from '../../screens/guests/desk/DeskGuestsScreen';
import GuestsScreen from '../../screens/guests/GuestsScreen';

export const GUEST_ROUTES = {
  Guests: { screen: GuestsScreen, title: 'Your guests', path: 'guests' },
  AnnounceGuest: { screen: AnnounceGuestScreen, title: 'Announce a guest' },
};

export const DESK_GUEST_ROUTES = {
  DeskGuests: { screen: DeskGuestsScreen, title: "Today's guests" },
};
