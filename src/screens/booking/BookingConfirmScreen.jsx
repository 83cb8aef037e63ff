import * as Haptics from 'expo-haptics';
import { z } from 'zod/v3';
import { useCreateBooking } from '../../api/bookings';
import AllowanceWarning from '../../components/booking/AllowanceWarning';
import BookingSummaryCard from '../../components/booking/BookingSummaryCard';
import FormScreen from '../../components/layout/FormScreen';
import Footnote from '../../components/ui/Footnote';
import TextField from '../../components/ui/TextField';
import { showErrorToast, showSuccessToast } from '../../components/ui/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { buildOptionalText } from '../../lib/validation';

const schema = z.object({ title: buildOptionalText() });

export default function BookingConfirmScreen({ navigation, route }) {
  const { room, range } = route.params;
  const createBooking = useCreateBooking();
  const form = useApiForm({
    schema,
    defaultValues: { title: route.params.title ?? '' },
    onSubmit: reserveRoom,
  });

  async function reserveRoom({ title }) {
    try {
      await createBooking.mutateAsync({ roomId: room.id, title, ...range });
    } catch (error) {
      if (error.code !== 'booking_conflict') throw error;
      showErrorToast(error);
      // The grid hands the title back with the next selection.
      navigation.popTo('RoomDay', { title }, { merge: true });
      return;
    }
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showSuccessToast(`${room.name} is reserved`);
    navigation.popToTop();
    navigation.navigate('MyBookings');
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Reserve"
      footer={<Footnote>Free to cancel until it starts.</Footnote>}
    >
      <BookingSummaryCard room={room} range={range} />
      <AllowanceWarning range={range} />
      <TextField
        name="title"
        label="Title"
        placeholder="Meeting"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
