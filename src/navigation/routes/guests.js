import AnnounceGuestScreen from '../../screens/guests/AnnounceGuestScreen';
import DeskGuestsScreen from '../../screens/guests/desk/DeskGuestsScreen';
import WalkInScreen from '../../screens/guests/desk/WalkInScreen';
import GuestsScreen from '../../screens/guests/GuestsScreen';

export const GUEST_ROUTES = {
  Guests: { screen: GuestsScreen, title: 'Your guests', path: 'guests' },
  AnnounceGuest: { screen: AnnounceGuestScreen, title: 'Announce a guest' },
};

export const DESK_GUEST_ROUTES = {
  DeskGuests: { screen: DeskGuestsScreen, title: 'Guests' },
  WalkIn: { screen: WalkInScreen, title: 'Walk-in guest' },
};
