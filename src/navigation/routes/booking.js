import BookingConfirmScreen from '../../screens/booking/BookingConfirmScreen';
import MyBookingsScreen from '../../screens/booking/MyBookingsScreen';
import RoomDayScreen from '../../screens/booking/RoomDayScreen';

export const BOOKING_ROUTES = [
  { name: 'RoomDay', component: RoomDayScreen, title: 'Room' },
  {
    name: 'BookingConfirm',
    component: BookingConfirmScreen,
    title: 'Confirm booking',
  },
  { name: 'MyBookings', component: MyBookingsScreen, title: 'My bookings' },
];
