import { useCenter } from '../../api/dashboards/home';
import { useDeviceServices } from '../../contexts/deviceServices';
import { showErrorToast } from '../../hooks/toasts';

/** Returns a function that opens the system's event dialog for `booking`. Its promise never rejects. */
export function useAddToCalendar(booking) {
  const { calendar } = useDeviceServices();
  const center = useCenter();

  return function addToCalendar() {
    const { title, start, end, room } = booking;
    const location = `${room.name}, ${center.name}`;
    return calendar
      .openEventDialog({ title, location, start, end })
      .catch(showErrorToast);
  };
}
