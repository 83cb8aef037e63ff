import { useCenter } from '../../api/dashboards/home';
import { useDeviceServices } from '../../contexts/deviceServices';
import { showErrorToast } from '../../hooks/toasts';
import Button from '../ui/Button';

export default function AddToCalendarButton({ booking, ...buttonProps }) {
  const { calendar } = useDeviceServices();
  const center = useCenter();

  function openEventDialog() {
    const { title, start, end, room } = booking;
    const location = `${room.name}, ${center.name}`;
    calendar
      .openEventDialog({ title, location, start, end })
      .catch(showErrorToast);
  }

  return (
    <Button
      {...buttonProps}
      requiresConnection={false}
      isAction
      onPress={openEventDialog}
    />
  );
}
