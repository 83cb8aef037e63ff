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

export const BOOKING_ROUTES = {
  RoomDay: { screen: RoomDayScreen, title: 'Room' },
  BookingConfirm: { screen: BookingConfirmScreen, title: 'Confirm booking' },
  MyBookings: {
    screen: MyBookingsScreen,
    title: 'My bookings',
    path: 'bookings',
  },
  MoveBooking: { screen: MoveBookingScreen, title: 'Move or extend' },
  MoveConfirm: { screen: MoveConfirmScreen, title: 'Confirm change' },
};

export const DESK_BOOKING_ROUTES = {
  DeskRooms: { screen: DeskRoomsScreen, title: 'Rooms' },
  RoomEditor: { screen: RoomEditorScreen, title: 'New room' },
  DeskBookings: { screen: DeskBookingsScreen, title: 'Bookings' },
  DeskMemberBookings: { screen: DeskMemberBookingsScreen, title: 'Bookings' },
  DeskRoomDay: { screen: DeskRoomDayScreen, title: 'Room' },
  DeskBookingConfirm: {
    screen: DeskBookingConfirmScreen,
    title: 'Book for a member',
  },
  BlockRoom: { screen: BlockRoomScreen, title: 'Block a room' },
};
