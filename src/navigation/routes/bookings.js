import BookingConfirmScreen from '../../screens/bookings/BookingConfirmScreen';
import BlockRoomScreen from '../../screens/bookings/desk/BlockRoomScreen';
import DeskBookingConfirmScreen from '../../screens/bookings/desk/DeskBookingConfirmScreen';
import DeskBookingsScreen from '../../screens/bookings/desk/DeskBookingsScreen';
import DeskMemberBookingsScreen from '../../screens/bookings/desk/DeskMemberBookingsScreen';
import DeskRoomDayScreen from '../../screens/bookings/desk/DeskRoomDayScreen';
import DeskRoomsScreen from '../../screens/bookings/desk/DeskRoomsScreen';
import RoomEditorScreen from '../../screens/bookings/desk/RoomEditorScreen';
import MoveBookingScreen from '../../screens/bookings/MoveBookingScreen';
import MoveConfirmScreen from '../../screens/bookings/MoveConfirmScreen';
import MyBookingsScreen from '../../screens/bookings/MyBookingsScreen';
import RoomDayScreen from '../../screens/bookings/RoomDayScreen';

export const BOOKING_ROUTES = [
  { name: 'RoomDay', component: RoomDayScreen, title: 'Room' },
  {
    name: 'BookingConfirm',
    component: BookingConfirmScreen,
    title: 'Confirm booking',
  },
  {
    name: 'MyBookings',
    component: MyBookingsScreen,
    title: 'My bookings',
    path: 'bookings',
  },
  {
    name: 'MoveBooking',
    component: MoveBookingScreen,
    title: 'Move or extend',
  },
  {
    name: 'MoveConfirm',
    component: MoveConfirmScreen,
    title: 'Confirm change',
  },
];

export const DESK_BOOKING_ROUTES = [
  { name: 'DeskRooms', component: DeskRoomsScreen, title: 'Rooms' },
  { name: 'RoomEditor', component: RoomEditorScreen, title: 'New room' },
  { name: 'DeskBookings', component: DeskBookingsScreen, title: 'Bookings' },
  {
    name: 'DeskMemberBookings',
    component: DeskMemberBookingsScreen,
    title: 'Bookings',
  },
  { name: 'DeskRoomDay', component: DeskRoomDayScreen, title: 'Room' },
  {
    name: 'DeskBookingConfirm',
    component: DeskBookingConfirmScreen,
    title: 'Book for a member',
  },
  { name: 'BlockRoom', component: BlockRoomScreen, title: 'Block a room' },
];
