import BookingConfirmScreen from '../../screens/booking/BookingConfirmScreen';
import MoveBookingScreen from '../../screens/booking/MoveBookingScreen';
import MoveConfirmScreen from '../../screens/booking/MoveConfirmScreen';
import MyBookingsScreen from '../../screens/booking/MyBookingsScreen';
import RoomDayScreen from '../../screens/booking/RoomDayScreen';
import BlockRoomScreen from '../../screens/desk/BlockRoomScreen';
import DeskBookingConfirmScreen from '../../screens/desk/DeskBookingConfirmScreen';
import DeskBookingsScreen from '../../screens/desk/DeskBookingsScreen';
import DeskMemberBookingsScreen from '../../screens/desk/DeskMemberBookingsScreen';
import DeskRoomDayScreen from '../../screens/desk/DeskRoomDayScreen';
import DeskRoomsScreen from '../../screens/desk/DeskRoomsScreen';
import RoomEditorScreen from '../../screens/desk/RoomEditorScreen';

const DESK_ROUTES = [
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
  ...DESK_ROUTES.map(route => ({ ...route, staffOnly: true })),
];
