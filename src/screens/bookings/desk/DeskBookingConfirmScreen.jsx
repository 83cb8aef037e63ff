import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useCreateMemberBooking,
  useMemberBookingPreview,
} from '../../../api/bookings/deskBookings';
import { useRoom } from '../../../api/bookings/rooms';
import MemberField, {
  memberSchema,
} from '../../../components/accounts/members/MemberField';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import { useNotifyTitle } from '../../../components/accounts/members/useNotifyTitle';
import BookingSummaryCard from '../../../components/bookings/BookingSummaryCard';
import OverageCallout from '../../../components/bookings/OverageCallout';
import FormScreen from '../../../components/layout/FormScreen';
import TextField from '../../../components/ui/TextField';
import { showErrorToast } from '../../../hooks/toasts';
import { useApiForm } from '../../../hooks/useApiForm';
import { useOveragePrice } from '../../../hooks/useOveragePrice';
import { buildOptionalText } from '../../../lib/validation';

// This screen and the grid.
const FLOW_SCREEN_COUNT = 2;

const schema = z.object({ member: memberSchema, title: buildOptionalText() });

export default function DeskBookingConfirmScreen({ route }) {
  const { memberId, roomId, range, title = '' } = route.params;
  return (
    <MemberLoader memberId={memberId}>
      {member => (
        <DeskBookingForm
          roomId={roomId}
          range={range}
          defaultValues={{ member, title }}
        />
      )}
    </MemberLoader>
  );
}

function DeskBookingForm({ roomId, range, defaultValues }) {
  const navigation = useNavigation();
  const room = useRoom(roomId).data;
  const createBooking = useCreateMemberBooking();
  const form = useApiForm({
    schema,
    defaultValues,
    onSubmit: reserveRoom,
    onSuccess: () => navigation.pop(FLOW_SCREEN_COUNT),
    errorHandlers: { booking_conflict: returnToGrid },
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const previewQuery = useMemberBookingPreview(
    selectedMember?.id,
    { roomId, ...range },
    form,
  );
  const submitTitle = useNotifyTitle(form);
  const price = useOveragePrice(previewQuery);

  async function reserveRoom({ member, title }) {
    await createBooking.mutateAsync({
      memberId: member.id,
      roomId,
      title,
      ...range,
      expectedAmount: previewQuery.data.overageAmount,
    });
    return `${room?.name ?? 'The room'} is reserved for ${member.name}`;
  }

  function returnToGrid(error) {
    const { member, title } = form.getValues();
    showErrorToast(error);
    navigation.popTo(
      'DeskRoomDay',
      { memberId: member.id, title },
      { merge: true },
    );
  }

  return (
    <FormScreen
      price={selectedMember && price}
      form={form}
      submitTitle={submitTitle}
    >
      <BookingSummaryCard
        roomId={roomId}
        range={range}
        usedHours={previewQuery.data?.hours}
      />
      <MemberField />
      <OverageCallout overage={previewQuery.data} possessive="their" />
      <TextField
        name="title"
        label="Title"
        placeholder="Meeting"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
