import NewBookingSchedule from '../../../components/bookings/grid/NewBookingSchedule';

export default function DeskRoomDayScreen() {
  return <NewBookingSchedule confirmRouteName="DeskBookingConfirm" />;
}
