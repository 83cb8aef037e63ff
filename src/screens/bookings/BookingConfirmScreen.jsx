import * as Haptics from 'expo-haptics';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useBookingPreview,
  useCreateBooking,
  useCreateSeries,
  useSeriesPreview,
} from '../../api/bookings/bookings';
import { useRoom } from '../../api/bookings/rooms';
import BookingSummaryCard from '../../components/bookings/BookingSummaryCard';
import OverageCallout from '../../components/bookings/OverageCallout';
import RepeatField from '../../components/bookings/RepeatField';
import SeriesWarnings from '../../components/bookings/SeriesWarnings';
import FormScreen from '../../components/layout/FormScreen';
import Footnote from '../../components/ui/Footnote';
import TextField from '../../components/ui/TextField';
import { showErrorToast } from '../../hooks/toasts';
import { useApiForm } from '../../hooks/useApiForm';
import { useOveragePrice } from '../../hooks/useOveragePrice';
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
    onSuccess: openMyBookings,
    errorHandlers: { booking_conflict: handleConflict },
  });
  const lastDate = useWatch({ control: form.control, name: 'lastDate' });
  const previewQuery = useBookingPreview(roomRange, form);
  const seriesQuery = useSeriesPreview({ ...roomRange, lastDate }, form);
  const repeatDates = previewQuery.data?.repeatDates ?? [];
  const price = useOveragePrice(lastDate ? seriesQuery : previewQuery);

  async function reserveRoom({ title }) {
    const preview = price.query.data;
    const booking = {
      ...roomRange,
      title,
      expectedAmount: preview.overageAmount,
    };
    if (lastDate)
      await createSeries.mutateAsync({
        ...booking,
        lastDate,
        skippedDates: listTakenDates(preview),
      });
    else await createBooking.mutateAsync(booking);
    return `${room?.name ?? 'The room'} is reserved`;
  }

  function openMyBookings() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    navigation.popToTop();
    navigation.navigate('MyBookings');
  }

  function handleConflict(error) {
    showErrorToast(error);
    // A series stays, with its refetched dates. RoomDay passes `title` to the next confirmation.
    if (!lastDate)
      navigation.popTo(
        'RoomDay',
        { title: form.getValues('title') },
        { merge: true },
      );
  }

  return (
    <FormScreen price={price} form={form} submitTitle="Reserve">
      <BookingSummaryCard
        roomId={roomId}
        range={range}
        usedHours={previewQuery.data?.hours}
        lastDate={lastDate}
        // A series needs the space for its warnings.
        showsPhoto={!lastDate}
      />
      {seriesQuery.data && <SeriesWarnings preview={seriesQuery.data} />}
      {!lastDate && <OverageCallout overage={previewQuery.data} />}
      <TextField
        name="title"
        label="Title"
        placeholder="Meeting"
        returnKeyType="done"
      />
      {repeatDates.length > 0 && <RepeatField repeatDates={repeatDates} />}
      <Footnote>Free to cancel until it starts.</Footnote>
    </FormScreen>
  );
}
