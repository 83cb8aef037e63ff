import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useBookingPreview,
  useCreateBooking,
  useCreateSeries,
  useSeriesPreview,
} from '../../api/bookings/bookings';
import { useRoom } from '../../api/bookings/rooms';
import { ApiError } from '../../api/client/httpClient';
import AllowanceWarning from '../../components/bookings/AllowanceWarning';
import BookingSummaryCard from '../../components/bookings/BookingSummaryCard';
import RepeatField from '../../components/bookings/RepeatField';
import { reportReservation } from '../../components/bookings/reservationFeedback';
import SeriesWarnings from '../../components/bookings/SeriesWarnings';
import FormScreen from '../../components/layout/FormScreen';
import Footnote from '../../components/ui/Footnote';
import TextField from '../../components/ui/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { listTakenDates } from '../../lib/bookings';
import { buildOptionalText } from '../../lib/validation';

const schema = z.object({
  title: buildOptionalText(),
  lastDate: z.string().nullable(),
});

export default function BookingConfirmScreen({ navigation, route }) {
  const { roomId, range } = route.params;
  const room = useRoom(roomId).data;
  const roomRange = { roomId, ...range };
  const createBooking = useCreateBooking();
  const createSeries = useCreateSeries();
  const form = useApiForm({
    schema,
    defaultValues: { title: route.params.title ?? '', lastDate: null },
    onSubmit: reserveRoom,
  });
  const lastDate = useWatch({ control: form.control, name: 'lastDate' });
  const previewQuery = useBookingPreview(range);
  const seriesQuery = useSeriesPreview({ ...roomRange, lastDate });
  const repeatDates = previewQuery.data?.repeatDates ?? [];

  async function sendReservation(title) {
    if (!lastDate) return createBooking.mutateAsync({ ...roomRange, title });
    if (!seriesQuery.data)
      throw new ApiError({
        code: 'booking_series_unchecked',
        message: `Series preview through lastDate=${lastDate} is not loaded`,
      });
    const skippedDates = listTakenDates(seriesQuery.data);
    return createSeries.mutateAsync({
      ...roomRange,
      title,
      lastDate,
      skippedDates,
    });
  }

  async function reserveRoom({ title }) {
    const isReserved = await reportReservation(
      sendReservation(title),
      `${room?.name ?? 'The room'} is reserved`,
    );
    if (isReserved) {
      navigation.popToTop();
      navigation.navigate('MyBookings');
    } else if (lastDate) {
      await seriesQuery.refetch();
    } else {
      // RoomDay passes `title` to the next confirmation.
      navigation.popTo('RoomDay', { title }, { merge: true });
    }
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Reserve"
      footer={<Footnote>Free to cancel until it starts.</Footnote>}
    >
      <BookingSummaryCard
        roomId={roomId}
        range={range}
        lastDate={lastDate}
        // A series needs the space for its warnings.
        showsPhoto={!lastDate}
      />
      {lastDate ? (
        <SeriesWarnings query={seriesQuery} />
      ) : (
        <AllowanceWarning query={previewQuery} />
      )}
      <TextField
        name="title"
        label="Title"
        placeholder="Meeting"
        returnKeyType="done"
      />
      {repeatDates.length > 0 && <RepeatField repeatDates={repeatDates} />}
    </FormScreen>
  );
}
