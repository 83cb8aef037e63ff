import NewBookingSchedule from '../../components/bookings/grid/NewBookingSchedule';

export default function RoomDayScreen() {
  return (
    <NewBookingSchedule confirmRouteName="BookingConfirm" showsAllowance />
  );
}
