import { z } from 'zod/v3';
import {
  useDeskRoom,
  useSaveRoom,
  useSaveRoomPhoto,
} from '../../../api/bookings/deskRooms';
import RoomMenu from '../../../components/bookings/rooms/RoomMenu';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import PhotoField from '../../../components/ui/PhotoField';
import SwitchField from '../../../components/ui/SwitchField';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useHasPermission } from '../../../hooks/usePermissions';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { runWrite } from '../../../hooks/useWrite';
import {
  MAX_SHORT_TEXT_LENGTH,
  buildRequiredText,
  decimalSchema,
} from '../../../lib/validation';

const MAX_AMENITY_COUNT = 20;
const MAX_HOURS_MULTIPLIER = 10;

function parseAmenities(text) {
  return text
    .split(',')
    .map(amenity => amenity.trim())
    .filter(Boolean);
}

const schema = z.object({
  name: buildRequiredText("Enter the room's name"),
  capacity: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,2}$/, 'Enter a number from 1 to 999')
    .transform(Number),
  amenities: z
    .string()
    .transform(parseAmenities)
    .pipe(
      z
        .array(z.string())
        .max(MAX_AMENITY_COUNT, `List at most ${MAX_AMENITY_COUNT} amenities`)
        .refine(
          amenities =>
            amenities.every(amenity => amenity.length <= MAX_SHORT_TEXT_LENGTH),
          `Use at most ${MAX_SHORT_TEXT_LENGTH} characters for each`,
        ),
    ),
  hoursMultiplier: decimalSchema.refine(
    text => Number(text) >= 0 && Number(text) <= MAX_HOURS_MULTIPLIER,
    `Enter a number from 0 to ${MAX_HOURS_MULTIPLIER}`,
  ),
  photo: z.any(),
  active: z.boolean(),
});

function buildDefaultValues(room) {
  return {
    name: room?.name ?? '',
    capacity: String(room?.capacity ?? ''),
    amenities: room?.amenities.join(', ') ?? '',
    hoursMultiplier: String(room?.hoursMultiplier ?? 1),
    photo: room?.photoUrl ?? null,
    active: room?.active ?? true,
  };
}

/** Edits the room with `roomId`, or creates one if there is no id. */
export default function RoomEditorScreen({ route }) {
  const roomId = route.params?.roomId;
  const roomQuery = useDeskRoom(roomId);
  if (!roomId) return <RoomForm />;
  return (
    <QueryScreen query={roomQuery}>
      {room => <RoomForm room={room} />}
    </QueryScreen>
  );
}

function RoomForm({ room }) {
  const canSetMultiplier = useHasPermission('billing');
  const saveRoom = useSaveRoom(room?.id);
  const savePhoto = useSaveRoomPhoto();
  const form = useApiForm({
    schema,
    defaultValues: buildDefaultValues(room),
    version: room?.version,
    onSubmit: submitRoom,
  });
  useScreenTitle(room && 'Edit room');

  async function submitRoom({ photo, ...details }) {
    const savedRoom = await saveRoom.mutateAsync(details);
    // A write of its own, because the room is saved even if this fails.
    if (form.getFieldState('photo').isDirty)
      await runWrite({
        title: `Save photo of ${savedRoom.name}`,
        send: () => savePhoto.mutateAsync({ roomId: savedRoom.id, photo }),
      });
    return `${savedRoom.name} saved`;
  }

  return (
    <FormScreen form={form} submitTitle="Save room">
      <PhotoField name="photo" label="Photo" />
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        nextField="capacity"
      />
      <TextField
        name="capacity"
        label="Capacity"
        placeholder="Number of people"
        inputMode="numeric"
        nextField="amenities"
      />
      <TextField
        name="amenities"
        label="Amenities"
        optional
        placeholder="Screen, Whiteboard"
        hint="Separate them with commas."
        returnKeyType="done"
      />
      {canSetMultiplier && (
        <TextField
          name="hoursMultiplier"
          label="Hours multiplier"
          hint="At 2, an hour here uses 2 room hours; at 0, none. Existing bookings keep theirs."
          inputMode="decimal"
        />
      )}
      <SwitchField
        name="active"
        label="Active"
        describeValue={isActive =>
          isActive
            ? 'Members can book this room'
            : 'No new bookings; existing ones stay'
        }
      />
      {room && (
        <RoomMenu
          room={room}
          disabled={form.isPending}
          onDeleted={() => form.closeScreen()}
        />
      )}
    </FormScreen>
  );
}
